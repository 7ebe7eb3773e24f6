import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getRecordTitle, type ArtRecord } from '../../domain/catalogue';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const IMAGE_SIDE = 40;

/** Keeps the work in view, in the header, while the conversation scrolls. */
export function ConversationTitle({ record }: { record: ArtRecord }): ReactElement {
  const { i18n } = useLingui();
  const imageSize = { width: IMAGE_SIDE * Math.min(1, record.aspectRatio), height: IMAGE_SIDE };
  return (
    <View style={styles.title}>
      <RecordImage recordId={record.id} style={imageSize} />
      <Text role="heading" variant="workHeading" numberOfLines={1} style={styles.text}>
        {getRecordTitle(record, i18n.locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
