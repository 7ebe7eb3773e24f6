import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRecordTitle, type ArtRecord } from '../domain/catalogue';
import { isolateText } from '../i18n/isolateText';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/useIsLargeText';
import { RecordImage } from './RecordImage';

const IMAGE_SIDE = 104;

/** The uncropped image of a work beside its title, artist and date. */
export function WorkBanner({ record }: { record: ArtRecord }): ReactElement {
  const { i18n } = useLingui();
  const isLargeText = useIsLargeText();
  const { aspectRatio, artist, date } = record;
  const byline = [artist, date].filter((text) => text !== null).map(isolateText);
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
        {byline.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {byline.join(', ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { borderRadius: radii.image, overflow: 'hidden' },
  texts: { flexShrink: 1, gap: spacing.xs },
});
