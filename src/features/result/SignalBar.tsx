import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { getProgressBarProps, ProgressTrack } from '../../ui/ProgressTrack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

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
      {...getProgressBarProps(label, score)}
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
      <View>
        <ProgressTrack percent={score} color={isPassing ? 'success' : 'textSecondary'} />
        <View style={[styles.threshold, { start: `${passMark}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signal: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  threshold: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
