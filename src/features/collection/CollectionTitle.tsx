import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function CollectionTitle({ canShare }: { canShare: boolean }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display" style={styles.title}>
        {t`Collection`}
      </Text>
      <View style={styles.actions}>
        <IconButton
          label={t`Catalogue`}
          glyph={Search}
          testID="open-catalogue"
          onPress={() => navigation.navigate('Catalogue')}
        />
        {canShare && (
          <IconButton
            label={t`Share`}
            glyph={Share}
            testID="share-collection"
            onPress={() => navigation.navigate('ShareCard', { subject: { kind: 'collection' } })}
          />
        )}
        <IconButton
          label={t`Settings`}
          glyph={Settings}
          testID="open-settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions move above a title that is too long to share their line. The negative margin
  // aligns the last icon, rather than its touch target, with the screen's margin.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginEnd: -spacing.md,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row' },
});
