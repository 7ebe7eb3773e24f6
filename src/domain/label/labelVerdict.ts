import type { LabelComparison } from './types';

export type LabelVerdict = 'agrees' | 'differs' | 'otherWork';

export function getLabelVerdict({ fields }: LabelComparison): LabelVerdict {
  const mismatchCount = Object.values(fields).filter(({ status }) => status === 'mismatch').length;
  const identifiesWork = fields.title.status === 'match' || fields.accession.status === 'match';
  if (identifiesWork) return mismatchCount === 0 ? 'agrees' : 'differs';
  // A title alone often differs because the label is in another language.
  return mismatchCount >= 2 ? 'otherWork' : 'differs';
}
