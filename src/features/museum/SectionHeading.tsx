import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** A plain `Button`. */
  action?: ReactNode;
}

export function SectionHeading({ title, subtitle, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // Cancels the button's padding.
  action: { marginHorizontal: -spacing.sm },
});
