import { getCollectorPreferences, getCollectorType } from './collectorType';

describe('getCollectorType', () => {
  it('picks the majority over the first answer', () => {
    expect(getCollectorType(['detective', 'wanderer', 'wanderer', 'wanderer'])).toBe('wanderer');
  });

  it('picks two votes over two single votes', () => {
    expect(getCollectorType(['detective', 'collector', 'wanderer', 'wanderer'])).toBe('wanderer');
  });

  it('resolves a two-way tie to the first answer', () => {
    expect(getCollectorType(['collector', 'wanderer', 'wanderer', 'collector'])).toBe('collector');
  });

  it('resolves a four-way tie to the first answer', () => {
    expect(getCollectorType(['storyteller', 'detective', 'collector', 'wanderer'])).toBe(
      'storyteller',
    );
  });
});

describe('getCollectorPreferences', () => {
  it.each([
    ['detective', { openingTab: 'Scanner', expandsSignals: true, showsAskFirst: false }],
    ['collector', { openingTab: 'Collection', expandsSignals: false, showsAskFirst: false }],
    ['wanderer', { openingTab: 'Map', expandsSignals: false, showsAskFirst: false }],
    ['storyteller', { openingTab: 'Scanner', expandsSignals: false, showsAskFirst: true }],
  ] as const)('configures the %s', (collectorType, preferences) => {
    expect(getCollectorPreferences(collectorType)).toEqual(preferences);
  });
});
