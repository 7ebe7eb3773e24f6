import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { Find, Scan } from '../../domain/collection';
import type { Outcome } from '../../domain/types';
import type { Glyph } from '../../ui/Icon';
import type { ColorName } from '../../ui/themes';

export const OUTCOME_NAMES: Record<Outcome, MessageDescriptor> = {
  verified: msg`Verified Match`,
  likely: msg`Likely Match`,
  none: msg`Not recognised`,
};

interface ScanStatus {
  glyph: Glyph;
  color: ColorName;
  /** What happened to the match; null when the outcome says it all. */
  decision: MessageDescriptor | null;
}

const COLLECTED = { glyph: CircleCheck, color: 'success' } as const;
const NOT_COLLECTED = { glyph: CircleX, color: 'textSecondary' } as const;

/** `find` is the find that `scan` created or repeats. */
export function getScanStatus(scan: Scan, find: Find | null): ScanStatus {
  if (scan.outcome === 'none') {
    return { glyph: CircleDashed, color: 'textSecondary', decision: null };
  }
  if (scan.userDecision === 'pending') {
    return { glyph: CircleQuestionMark, color: 'caution', decision: msg`Needs your decision` };
  }
  if (scan.userDecision === 'rejected') return { ...NOT_COLLECTED, decision: msg`Rejected` };
  if (!find) return { ...NOT_COLLECTED, decision: msg`Not in your collection` };
  if (find.scanId !== scan.id) return { ...COLLECTED, decision: msg`Seen again` };
  return { ...COLLECTED, decision: scan.userDecision === 'confirmed' ? msg`Confirmed` : null };
}
