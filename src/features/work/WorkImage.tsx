import { useLingui } from '@lingui/react/macro';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useContentWidth } from '../../ui/useContentWidth';
import { ImageViewer } from './ImageViewer';

const MAX_HEIGHT_RATIO = 0.48;
const MIN_HEIGHT = 120;
const HINT_SIZE = 32;

interface WorkImageProps {
  recordId: string;
  title: string;
  aspectRatio: number;
}

/** The uncropped work on a mat. It opens the full-screen viewer. */
export function WorkImage({ recordId, title, aspectRatio }: WorkImageProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const window = useWindowDimensions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const availableWidth = useContentWidth();
  const height = Math.min(availableWidth / aspectRatio, window.height * MAX_HEIGHT_RATIO);
  return (
    <>
      <Touchable
        label={t`View full screen`}
        testID="open-viewer"
        onPress={() => setIsViewerOpen(true)}
        style={styles.mat}
      >
        <RecordImage
          recordId={recordId}
          size="full"
          style={{ height: Math.max(height, MIN_HEIGHT) }}
        />
        <View style={styles.hint}>
          <Icon glyph={Maximize} size={16} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          recordId={recordId}
          title={title}
          aspectRatio={aspectRatio}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mat: {
    marginHorizontal: -spacing.margin,
    marginTop: -spacing.sm,
    padding: spacing.margin,
    backgroundColor: colors.surfaceSunken,
  },
  hint: {
    position: 'absolute',
    bottom: spacing.sm,
    end: spacing.sm,
    width: HINT_SIZE,
    height: HINT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
