import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '../domain/collection';
import { usePhotoUri } from '../store/photos';
import { createThemedStyles } from '../ui/createThemedStyles';
import { radii } from '../ui/tokens';

const THUMBNAIL_SIZE = 64;

/** The user's photo, as a decorative square. */
export function ScanThumbnail({ scan }: { scan: Scan | null }): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(scan);
  return (
    <View aria-hidden style={styles.frame}>
      {uri !== null && (
        // No disk cache: a copy there would outlive the deletion of the scan.
        <Image source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
}));
