import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Benefits } from './Benefits';
import { GalleryWall } from './GalleryWall';

export function PremiumConfirmation({ isRestored }: { isRestored: boolean }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const title = isRestored ? t`Premium restored` : t`Welcome to Premium`;
  useAnnouncement(title);
  return (
    <Screen
      header={<Header kind="close" />}
      footer={<Button label={t`Continue`} onPress={() => navigation.goBack()} />}
    >
      <View style={styles.content}>
        <GalleryWall />
        <Text role="heading" variant="display" isCentered>
          {title}
        </Text>
        <Benefits />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
