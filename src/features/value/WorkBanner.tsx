import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getRecordTitle, type ArtRecord } from '../../domain/catalogue';
import { formatByline } from '../../i18n/formatByline';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const IMAGE_SIDE = 104;

/** The uncropped image of a work beside its title, artist and date. */
export function WorkBanner({ record }: { record: ArtRecord }): ReactElement {
  const { i18n } = useLingui();
  const isLargeText = useIsLargeText();
  const { aspectRatio } = record;
  return (
    <View style={[styles.banner, !isLargeText && styles.row]}>
      <RecordImage
        recordId={record.id}
        size="large"
        contentFit="contain"
        style={[styles.image, { width: IMAGE_SIDE * Math.min(1, aspectRatio), aspectRatio }]}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="workHeading">
          {getRecordTitle(record, i18n.locale)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatByline(record)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { borderRadius: radii.image, overflow: 'hidden' },
  texts: { flexShrink: 1, gap: spacing.xs },
});
