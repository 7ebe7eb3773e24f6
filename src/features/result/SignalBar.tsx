import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

/** Rounds down, so that a failing value never shows its threshold. The epsilon absorbs float error. */
function toScore(fraction: number): number {
  return Math.floor(fraction * 100 + 1e-9);
}

interface SignalBarProps {
  label: string;
  /** `value` and `threshold` are in the range 0 to 1. */
  value: number;
  threshold: number;
}

export function SignalBar({ label, value, threshold }: SignalBarProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const isPassing = value >= threshold;
  const score = toScore(value);
  const passMark = toScore(threshold);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={score}
      aria-valuetext={t`${score} out of 100. Needs ${passMark}.`}
      style={styles.signal}
    >
      <View style={styles.row}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Icon
          glyph={isPassing ? Check : Minus}
          color={isPassing ? 'success' : 'textSecondary'}
          size={16}
        />
        <Text variant="captionStrong">{i18n.number(score)}</Text>
        <Text variant="caption" color="textSecondary">
          {t({
            message: `needs ${passMark}`,
            comment: 'Beside a score: the minimum score that passes',
          })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, isPassing && styles.passingFill, { width: `${score}%` }]} />
        <View style={[styles.threshold, { start: `${passMark}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signal: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  passingFill: { backgroundColor: colors.success },
  threshold: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
