import { getLabelVerdict } from './labelVerdict';
import type { LabelStatus } from './types';

function createField(status: LabelStatus) {
  return { status, labelText: null };
}

it.each([
  ['match', 'match', 'absent', 'absent', 'agrees'],
  ['partial', 'match', 'match', 'match', 'agrees'],
  ['match', 'match', 'mismatch', 'match', 'differs'],
  ['mismatch', 'match', 'match', 'absent', 'differs'],
  ['partial', 'match', 'absent', 'absent', 'differs'],
  ['mismatch', 'match', 'match', 'mismatch', 'otherWork'],
] as const)(
  'title %s, artist %s, date %s and accession %s give the verdict %s',
  (title, artist, date, accession, expectedVerdict) => {
    const fields = {
      title: createField(title),
      artist: createField(artist),
      date: createField(date),
      accession: createField(accession),
    };
    expect(getLabelVerdict({ rawText: '', fields })).toBe(expectedVerdict);
  },
);
