import type { CollectorType } from './types';

export const COLLECTOR_TYPES: readonly CollectorType[] = [
  'detective',
  'collector',
  'wanderer',
  'storyteller',
];

export interface CollectorPreferences {
  openingTab: 'Scanner' | 'Map' | 'Collection';
  /** Result opens with the signal bars expanded. */
  expandsSignals: boolean;
  /** Result shows Ask before its other actions. */
  showsAskFirst: boolean;
}

const COLLECTOR_PREFERENCES: Record<CollectorType, CollectorPreferences> = {
  detective: { openingTab: 'Scanner', expandsSignals: true, showsAskFirst: false },
  collector: { openingTab: 'Collection', expandsSignals: false, showsAskFirst: false },
  wanderer: { openingTab: 'Map', expandsSignals: false, showsAskFirst: false },
  storyteller: { openingTab: 'Scanner', expandsSignals: false, showsAskFirst: true },
};

export function getCollectorPreferences(collectorType: CollectorType): CollectorPreferences {
  return COLLECTOR_PREFERENCES[collectorType];
}

/** The most frequent answer wins. Among tied types, the one that was answered first wins. */
export function getCollectorType(answers: readonly CollectorType[]): CollectorType {
  if (answers.length === 0) throw new RangeError('answers is empty');
  const countVotes = (type: CollectorType): number =>
    answers.filter((answer) => answer === type).length;
  return answers.reduce((winner, answer) =>
    countVotes(answer) > countVotes(winner) ? answer : winner,
  );
}
