import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import type { Scan } from '../../domain/collection';
import { useRecord } from '../../hooks/useCatalogue';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { OutlinedPhoto } from './OutlinedPhoto';
import { useContentWidth } from '../../ui/useContentWidth';

const MIN_PANE_ASPECT_RATIO = 1.05;
const MAX_PANE_ASPECT_RATIO = 1.25;

/** The user's photo beside the museum's image. */
export function PhotoPair({ scan, recordId }: { scan: Scan; recordId: string }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  const aspectRatio = useRecord(recordId).data?.aspectRatio ?? 1;
  const width = (useContentWidth() - spacing.sm) / 2;
  const size = {
    width,
    height: width / Math.min(MAX_PANE_ASPECT_RATIO, Math.max(MIN_PANE_ASPECT_RATIO, aspectRatio)),
  };
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <OutlinedPhoto scan={scan} size={size} />
        <Text aria-hidden variant="caption" color="textSecondary">{t`Your photo`}</Text>
      </View>
      <View style={styles.column}>
        <Touchable
          label={t`Museum record`}
          style={[styles.record, size]}
          onPress={() =>
            navigation.navigate('Work', { recordId, findId: scan.findId ?? undefined })
          }
        >
          <RecordImage recordId={recordId} size="full" style={StyleSheet.absoluteFill} />
        </Touchable>
        <Text aria-hidden variant="caption" color="textSecondary">{t`Museum record`}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs + 2 },
  record: {
    borderRadius: radii.image,
    overflow: 'hidden',
    backgroundColor: colors.surfaceSunken,
  },
}));
