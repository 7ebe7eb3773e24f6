import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getRecordTitle, type ArtRecord } from '../../domain/catalogue';
import { formatByline } from '../../i18n/formatByline';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** Fills the space of a conversation that has not begun with the uncropped work. */
export function WorkHero({ record }: { record: ArtRecord }): ReactElement {
  const { i18n } = useLingui();
  return (
    <View style={styles.hero}>
      <RecordImage recordId={record.id} size="large" style={styles.image} />
      <Text role="heading" variant="workHeading" numberOfLines={3} isCentered>
        {getRecordTitle(record, i18n.locale)}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {formatByline(record)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  image: { flexGrow: 1, minHeight: 96, maxHeight: 340, marginBottom: spacing.sm },
});
