import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function Benefits(): ReactElement {
  const { t } = useLingui();
  const benefits = [
    { glyph: ScanLine, text: t`Unlimited scans, even offline` },
    { glyph: MessageCircle, text: t`Questions and value estimates` },
    { glyph: Share, text: t`Web searches and story cards` },
  ];
  return (
    <View style={styles.list}>
      {benefits.map(({ glyph, text }) => (
        <View key={text} style={styles.row}>
          <Icon glyph={glyph} color="accent" size={20} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
