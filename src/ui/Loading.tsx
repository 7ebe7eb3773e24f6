import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from './useTheme';

export function Loading({ label }: { label: string }): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={useTheme().colors.accent} />
      <Text color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
