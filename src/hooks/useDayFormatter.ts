import { useLingui } from '@lingui/react/macro';

import { getLocalDayNumber } from '../domain/calendar';

/** Formats a time as "Today", "Yesterday" or a date, with the year unless it is the current one. */
export function useDayFormatter(): (time: number) => string {
  const { t, i18n } = useLingui();
  return (time) => {
    const now = new Date();
    const ageInDays = getLocalDayNumber(now.getTime()) - getLocalDayNumber(time);
    if (ageInDays === 0) return t`Today`;
    if (ageInDays === 1) return t`Yesterday`;
    const date = new Date(time);
    const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
    return i18n.date(date, { day: 'numeric', month: 'long', year });
  };
}
