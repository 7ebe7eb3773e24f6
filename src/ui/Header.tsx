import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

interface BackButtonProps {
  kind?: 'back' | 'close';
  isOverlay?: boolean;
}

export function BackButton({ kind = 'back', isOverlay }: BackButtonProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isClose = kind === 'close';
  return (
    <IconButton
      label={isClose ? t`Close` : t`Back`}
      glyph={isClose ? X : ChevronLeft}
      isOverlay={isOverlay}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  /** A string is rendered as the screen's heading. */
  title?: ReactNode;
  kind?: BackButtonProps['kind'];
  trailing?: ReactNode;
}

export function Header({ title, kind, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton kind={kind} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="bodyStrong" isCentered>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
