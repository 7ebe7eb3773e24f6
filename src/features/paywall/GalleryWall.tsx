import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { usePack } from '../../hooks/PackProvider';
import { searchRecords } from '../../pack/records';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { spacing } from '../../ui/tokens';

/** The height of each painting as a fraction of the wall's. */
const HEIGHT_FRACTIONS = [0.7, 1, 0.7];
const CANDIDATE_COUNT = 20;
const WINDOW_HEIGHT_FRACTION = 0.16;
/** Keeps three nearly square works inside the side margins. */
const MAX_HEIGHT_TO_WIDTH = 0.34;
const FRAME_WIDTH = 1.5;
const MAT_WIDTH = 3.5;
const FRAME_INSET = FRAME_WIDTH + MAT_WIDTH;

/** Three upright works of the catalogue, hung on one centre line. Decorative. */
export function GalleryWall(): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const height = Math.min(
    window.height * WINDOW_HEIGHT_FRACTION,
    window.width * MAX_HEIGHT_TO_WIDTH,
  );
  const { database, manifest } = usePack();
  const { data: records = [] } = useQuery({
    queryKey: ['galleryWall', manifest.version],
    queryFn: () => searchRecords(database, '', CANDIDATE_COUNT),
  });
  const uprightRecords = records.filter(({ aspectRatio }) => aspectRatio < 1);
  return (
    <View aria-hidden style={[styles.wall, { height }]}>
      {HEIGHT_FRACTIONS.map((heightFraction, index) => {
        const record = uprightRecords[index];
        if (!record) return null;
        const imageHeight = height * heightFraction - 2 * FRAME_INSET;
        return (
          <View key={record.id} style={styles.frame}>
            <RecordImage
              recordId={record.id}
              size="large"
              style={{ height: imageHeight, aspectRatio: record.aspectRatio }}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wall: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  frame: {
    padding: MAT_WIDTH,
    borderWidth: FRAME_WIDTH,
    borderColor: colors.tierGold,
    backgroundColor: colors.surface,
  },
}));
