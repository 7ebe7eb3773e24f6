import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from './themes';
import { radii } from './tokens';
import { useTheme } from './useTheme';

interface ProgressTrackProps {
  percent: number;
  color?: ColorName;
}

/** The drawing only; its parent carries `getProgressBarProps`. */
export function ProgressTrack({ percent, color = 'accent' }: ProgressTrackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** Makes a view one element that the screen reader announces with its value. */
export function getProgressBarProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
