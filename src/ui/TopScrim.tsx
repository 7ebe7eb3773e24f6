import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkTheme } from './themes';

const SCRIM_COLOR = darkTheme.colors.surfaceSunken;

/** Darkens the top of its parent, which keeps a light status bar legible over any artwork. */
export function TopScrim({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SCRIM_COLOR} stopOpacity={0.7} />
            <Stop offset="1" stopColor={SCRIM_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
