import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkTheme } from '../../ui/themes';
import { spacing } from '../../ui/tokens';

const SCRIM_COLOR = darkTheme.colors.surfaceSunken;

/** Keeps the light status bar legible over any artwork. */
export function StatusBarScrim(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + spacing.xxl }]}>
      <StatusBar barStyle="light-content" />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="welcomeScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SCRIM_COLOR} stopOpacity={0.65} />
            <Stop offset="1" stopColor={SCRIM_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcomeScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
