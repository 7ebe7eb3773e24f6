import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type HoursRule, parseOpeningHours } from '../domain/openingHours/parseOpeningHours';
import {
  dependsOnHoliday,
  getLocalTime,
  getOpenState,
  type LocalTime,
  MS_PER_DAY,
} from '../domain/openingHours/schedule';
import type { MapMuseum } from '../pack/map/mapMuseum';

const CLOCK_INTERVAL_MS = 30_000;
const MS_PER_MINUTE = 60_000;

type HoursSource = Pick<MapMuseum, 'hours' | 'timeZone'>;

export interface OpeningHours {
  rules: HoursRule[];
  /** The time on the museum's clock. */
  now: LocalTime;
}

export interface OpenStatus {
  isOpen: boolean;
  text: string;
}

interface HoursFormatter {
  formatTime(minute: number): string;
  formatWeekday(day: number, width: 'short' | 'long'): string;
}

/** Null unless the hours are fully understood and the museum's time zone is known. */
export function useOpeningHours(museum: HoursSource | undefined): OpeningHours | null {
  const { hours, timeZone } = museum ?? {};
  const rules = useMemo(() => (hours ? parseOpeningHours(hours) : null), [hours]);
  // A query shares one clock between rows, and refreshes it when the app returns to the foreground.
  const { data: timeMs } = useQuery({
    queryKey: ['clock'],
    queryFn: () => Date.now(),
    enabled: rules !== null,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: CLOCK_INTERVAL_MS,
  });
  const now = rules && timeZone && timeMs !== undefined ? getLocalTime(timeMs, timeZone) : null;
  return rules && now ? { rules, now } : null;
}

/** Wall-clock values have no zone, so they are formatted as UTC. */
export function useHoursFormatter(): HoursFormatter {
  const { i18n } = useLingui();
  return {
    formatTime: (minute) =>
      i18n.date(new Date(minute * MS_PER_MINUTE), {
        hour: 'numeric',
        minute: '2-digit',
        timeZone: 'UTC',
      }),
    formatWeekday: (day, weekday) =>
      i18n.date(new Date(day * MS_PER_DAY), { weekday, timeZone: 'UTC' }),
  };
}

export function useOpenStatus(museum: HoursSource | undefined): OpenStatus | null {
  const { t } = useLingui();
  const { formatTime, formatWeekday } = useHoursFormatter();
  const hours = useOpeningHours(museum);
  if (!hours) return null;
  const { rules, now } = hours;
  const state = getOpenState(rules, now);

  function describeOpen(closesAt: LocalTime | null): string {
    if (!closesAt) return t`Open 24 hours`;
    const time = formatTime(closesAt.minute);
    return t`Open until ${time}`;
  }

  function describeClosed(opensAt: LocalTime | null): string {
    if (!opensAt) return t({ message: 'Closed', comment: 'A museum is closed' });
    const time = formatTime(opensAt.minute);
    if (opensAt.day === now.day) return t`Closed · opens ${time}`;
    const weekday = formatWeekday(opensAt.day, 'short');
    return t`Closed · opens ${weekday} ${time}`;
  }

  const status = state.isOpen ? describeOpen(state.closesAt) : describeClosed(state.opensAt);
  const text = dependsOnHoliday(rules, now.day)
    ? t({
        message: `${status}, except public holidays`,
        comment: 'status is a phrase such as "Open until 17:00"',
      })
    : status;
  return { isOpen: state.isOpen, text };
}
