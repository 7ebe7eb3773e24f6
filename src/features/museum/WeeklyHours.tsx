import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY, type TimeSpan } from '../../domain/openingHours/parseOpeningHours';
import { dependsOnHoliday, listDaySpans } from '../../domain/openingHours/schedule';
import { type OpeningHours, useHoursFormatter } from '../../hooks/useOpeningHours';
import { isolateText } from '../../i18n/isolateText';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** The seven days from the museum's today, so that seasons and dated closures apply. */
export function WeeklyHours({ rules, now }: OpeningHours): ReactElement {
  const { t } = useLingui();
  const { formatTime, formatWeekday } = useHoursFormatter();
  const days = DAY_OFFSETS.map((offset) => now.day + offset);

  function formatSpans(spans: TimeSpan[]): string {
    if (spans.length === 0) return t({ message: 'Closed', comment: 'A museum is closed' });
    if (spans[0]!.start === 0 && spans[0]!.end === MINUTES_PER_DAY) return t`Open 24 hours`;
    return spans
      .map(({ start, end }) => isolateText(`${formatTime(start)}–${formatTime(end)}`))
      .join('\n');
  }

  return (
    <View style={styles.week}>
      {days.map((day) => {
        const spans = listDaySpans(rules, day);
        const variant = day === now.day ? 'bodyStrong' : 'body';
        return (
          <View key={day} accessible style={styles.day}>
            <Text variant={variant}>{formatWeekday(day, 'long')}</Text>
            <Text
              variant={variant}
              color={spans.length > 0 ? 'text' : 'textSecondary'}
              style={styles.spans}
            >
              {formatSpans(spans)}
            </Text>
          </View>
        );
      })}
      {days.some((day) => dependsOnHoliday(rules, day)) && (
        <Text variant="caption" color="textSecondary">{t`Hours differ on public holidays.`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  spans: { fontVariant: ['tabular-nums'] },
});
