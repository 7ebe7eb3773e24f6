import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getRecordTitle, type ArtRecord } from '../../domain/catalogue';
import { usePack } from '../../hooks/PackProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { searchRecords } from '../../pack/records';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Text } from '../../ui/Text';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { DarkThemeScope } from '../../ui/useTheme';

/** The catalogue starts with checklist works, which have a large image in the pack. */
const CANDIDATE_COUNT = 20;
/** Works of about the frame's proportions, which lose little to the crop. */
const MIN_ASPECT_RATIO = 1.15;
const MAX_ASPECT_RATIO = 1.7;

function useArtwork(stepIndex: number): ArtRecord | undefined {
  const { database, manifest } = usePack();
  const { data: records = [] } = useQuery({
    queryKey: ['welcomeArtwork', manifest.version],
    queryFn: () => searchRecords(database, '', CANDIDATE_COUNT),
  });
  const wideRecords = records.filter(
    ({ aspectRatio }) => aspectRatio >= MIN_ASPECT_RATIO && aspectRatio <= MAX_ASPECT_RATIO,
  );
  return wideRecords[stepIndex % wideRecords.length] ?? records[0];
}

/** A different work of the catalogue for each step, with its credit. It fills the spare height. */
export function WelcomeArtwork({ stepIndex }: { stepIndex: number }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const record = useArtwork(stepIndex);
  return (
    <View aria-hidden style={styles.frame}>
      {record && (
        <RecordImage
          recordId={record.id}
          size="large"
          contentFit="cover"
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
      {record && (
        <View style={styles.credit}>
          <DarkThemeScope>
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {joinDetails([record.artist, getRecordTitle(record, i18n.locale)])}
            </Text>
          </DarkThemeScope>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.margin,
    backgroundColor: colors.surfaceSunken,
  },
  // Museum photographs often include the edge of the frame.
  image: { transform: [{ scale: 1.1 }] },
  credit: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.scrim,
  },
}));
