import { type HoursRule, parseOpeningHours } from './parseOpeningHours';
import { dependsOnHoliday, getLocalTime, getOpenState, listDaySpans, MS_PER_DAY } from './schedule';

function getDay(isoDate: string): number {
  return Date.parse(isoDate) / MS_PER_DAY;
}

const MONDAY = getDay('2027-01-11');
const TUESDAY = MONDAY + 1;

function parseRules(text: string): HoursRule[] {
  const rules = parseOpeningHours(text);
  if (!rules) throw new Error(`text "${text}" was not parsed`);
  return rules;
}

function listHours(text: string, day: number): number[][] {
  return listDaySpans(parseRules(text), day).map(({ start, end }) => [start / 60, end / 60]);
}

describe('parseOpeningHours', () => {
  it.each([
    ['prose', 'Ouvert du mercredi au lundi de 10h à 18h'],
    ['Korean day names', '평일 10:00-18:00; 휴관 월'],
    ['a comment', 'Mo-Su 10:30-20:00; closed "Cerrado por reformas"'],
    ['one unsupported rule among supported ones', 'Mo-Fr 09:00-17:00; Sa[3] 09:00-13:00'],
    ['school holidays', 'Mo-Fr 09:00-17:00; SH off'],
    ['an open end', 'Mo-Fr 09:00+'],
    ['an impossible time', 'Mo-Fr 09:00-25:70'],
    ['equal start and end times', 'Mo-Fr 00:00-00:00'],
    ['a later rule with no selector', 'Tu-Su 10:00-13:00; 14:00-18:00'],
    ['closures alone', 'Mo off'],
    ['empty text', ''],
  ])('rejects %s', (_, text) => {
    expect(parseOpeningHours(text)).toBeNull();
  });
});

describe('listDaySpans', () => {
  it('keeps a lunch break', () => {
    expect(listHours('Mo 10:00-14:00, 17:00-20:00', MONDAY)).toEqual([
      [10, 14],
      [17, 20],
    ]);
  });

  it('lets a later rule replace an earlier one', () => {
    expect(listHours('Mo-Fr 10:00-18:00; Mo 12:00-16:00', MONDAY)).toEqual([[12, 16]]);
  });

  it('lets a rule after a comma extend an earlier one', () => {
    expect(listHours('Mo-Fr 10:00-18:00, Mo 18:00-21:00', MONDAY)).toEqual([[10, 21]]);
  });

  it('wraps a weekday range past Sunday', () => {
    expect(listHours('We-Mo 10:00-18:00', MONDAY)).toEqual([[10, 18]]);
  });

  it('applies a season that crosses the new year', () => {
    expect(listHours('Nov-Mar: 10:00-16:00; Apr-Oct: 09:00-19:00', MONDAY)).toEqual([[10, 16]]);
  });

  it('applies a dated closure', () => {
    expect(listHours('10:00-18:00; Dec 24-26 off', getDay('2027-12-25'))).toEqual([]);
  });
});

describe('getOpenState', () => {
  const rules = parseRules('Tu-Su 10:00-18:00');

  it('is open at the opening minute', () => {
    expect(getOpenState(rules, { day: TUESDAY, minute: 600 })).toEqual({
      isOpen: true,
      closesAt: { day: TUESDAY, minute: 1080 },
    });
  });

  it('is closed at the closing minute', () => {
    expect(getOpenState(rules, { day: TUESDAY, minute: 1080 }).isOpen).toBe(false);
  });

  it('skips a closed day to the next opening', () => {
    expect(getOpenState(rules, { day: MONDAY - 1, minute: 1200 })).toEqual({
      isOpen: false,
      opensAt: { day: TUESDAY, minute: 600 },
    });
  });

  it('stays open past midnight', () => {
    expect(getOpenState(parseRules('Mo 20:00-02:00'), { day: TUESDAY, minute: 60 })).toEqual({
      isOpen: true,
      closesAt: { day: TUESDAY, minute: 120 },
    });
  });

  it('has no closing time when always open', () => {
    expect(getOpenState(parseRules('24/7'), { day: MONDAY, minute: 0 })).toEqual({
      isOpen: true,
      closesAt: null,
    });
  });

  it('has no opening time out of season', () => {
    expect(getOpenState(parseRules('Jul-Aug 10:00-18:00'), { day: MONDAY, minute: 700 })).toEqual({
      isOpen: false,
      opensAt: null,
    });
  });
});

describe('dependsOnHoliday', () => {
  it('is true when a holiday would close the museum', () => {
    expect(dependsOnHoliday(parseRules('Mo-Su 10:00-18:00; PH off'), MONDAY)).toBe(true);
  });

  it('is false when holidays have the same hours', () => {
    expect(dependsOnHoliday(parseRules('PH,Mo-Su 10:00-18:00'), MONDAY)).toBe(false);
  });
});

describe('getLocalTime', () => {
  it("uses the museum's date after its midnight", () => {
    expect(getLocalTime(Date.parse('2027-01-11T15:10Z'), 'Asia/Seoul')).toEqual({
      day: TUESDAY,
      minute: 10,
    });
  });

  it('applies summer time', () => {
    expect(getLocalTime(Date.parse('2027-07-01T08:00Z'), 'Europe/Madrid')?.minute).toBe(600);
  });

  it('returns null for an unknown zone', () => {
    expect(getLocalTime(0, 'Europe/Atlantis')).toBeNull();
  });
});
