import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';
import { useTheme } from './useTheme';

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Pinned below the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the children are a virtualized list or fill the screen; they then get no padding. */
  isScrollable?: boolean;
  /** The safe-area edges that the screen pads. A tab omits `bottom`; a hero image omits `top`. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  edges = ['top', 'bottom'],
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.margin,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
}));
