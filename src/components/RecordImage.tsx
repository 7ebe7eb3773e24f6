import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type RecordImageSize, useRecordImage } from '../hooks/useRecordImage';
import { createThemedStyles } from '../ui/createThemedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface RecordImageProps {
  recordId: string;
  size?: RecordImageSize;
  contentFit?: 'contain' | 'cover' | 'fill';
  /** Without a label the image is decorative. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the best available image of a record, and a placeholder tile when there is none. */
export function RecordImage({
  recordId,
  size = 'thumbnail',
  contentFit = 'contain',
  accessibilityLabel,
  style,
}: RecordImageProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { packUri, downloadedUri, needsConnection } = useRecordImage(recordId, size);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const uris = [packUri, downloadedUri].filter(
    (uri): uri is string => typeof uri === 'string' && !failedUris.includes(uri),
  );

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      role="img"
      style={[styles.frame, style]}
    >
      {uris.map((uri, layerIndex) => (
        <Image
          key={layerIndex}
          accessibilityIgnoresInvertColors
          // A zoomable image must be decoded at more than its layout size.
          allowDownscaling={size !== 'full'}
          // The sources are already local, so a disk cache would only duplicate them.
          cachePolicy="memory"
          contentFit={contentFit}
          onError={() => setFailedUris((previousUris) => [...previousUris, uri])}
          recyclingKey={recordId}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {uris.length === 0 && packUri !== undefined && (
        <View style={styles.placeholder} testID="record-image-placeholder">
          <Icon color="textSecondary" glyph={needsConnection ? WifiOff : ImageOff} />
          {needsConnection && (
            <Text color="textSecondary" isCentered variant="caption">
              {t`Needs a connection`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceSunken,
  },
}));
