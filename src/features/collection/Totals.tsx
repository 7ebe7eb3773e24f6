import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectionTotals } from '../../store/collectionQueries';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const UNKNOWN_COUNT_TEXT = '–';

function Total({ count, unit }: { count: number | null; unit: string }): ReactElement {
  const { i18n } = useLingui();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText ? styles.line : styles.column}>
      <Text variant="display">{count === null ? UNKNOWN_COUNT_TEXT : i18n.number(count)}</Text>
      <Text variant="caption" color="textSecondary" style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

interface TotalsProps {
  totals: CollectionTotals;
  /** Null while it is being computed. */
  tierCount: number | null;
}

export function Totals({ totals, tierCount }: TotalsProps): ReactElement {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const { workCount, museumCount } = totals;
  const earnedCount = tierCount ?? 0;
  return (
    <View testID="totals" style={!isLargeText && styles.row}>
      <Total
        count={workCount}
        unit={t({
          message: plural(workCount, { one: 'work', other: 'works' }),
          comment: 'Artworks; the number is shown above',
        })}
      />
      <Total
        count={museumCount}
        unit={t({
          message: plural(museumCount, { one: 'museum', other: 'museums' }),
          comment: 'The number is shown above',
        })}
      />
      <Total
        count={tierCount}
        unit={t({
          message: plural(earnedCount, { one: 'tier earned', other: 'tiers earned' }),
          comment: 'Bronze, Silver and Gold awards; the number is shown above',
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  unit: { flexShrink: 1 },
});
