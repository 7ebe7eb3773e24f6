import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Loading } from '../../ui/Loading';
import { overlayColors, radii } from '../../ui/tokens';
import type { CardContent } from './cardContent';
import { CARD_SIZE } from './drawing/cardGeometry';
import type { CardFile } from './useCardFile';

const ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;
/** Below this height the screen scrolls instead of shrinking the card further. */
const MIN_HEIGHT = 250;

function describeCard({ eyebrow, title, subtitle, progress, totals }: CardContent): string {
  const summary = progress
    ? [progress.headline, progress.caption]
    : totals.map(({ countText, unit }) => `${countText} ${unit}`);
  return [eyebrow, title, subtitle, ...summary].filter(Boolean).join(', ');
}

interface CardPreviewProps {
  content: CardContent | null;
  file: CardFile;
}

/** Shows the PNG file that the share sheet will receive, as large as the space allows. */
export function CardPreview({ content, file }: CardPreviewProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const height = area ? Math.min(area.height, area.width / ASPECT_RATIO) : MIN_HEIGHT;
  const isReady = file.status === 'ready';
  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View style={[styles.card, { height, width: height * ASPECT_RATIO }]}>
        {file.card && (
          <Image
            source={{ uri: file.card.uri }}
            cachePolicy="none"
            accessible
            accessibilityLabel={content ? describeCard(content) : undefined}
            testID={isReady ? 'card-preview' : undefined}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!isReady && (
          <View style={styles.overlay}>
            <Loading label={t`Making your card…`} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the card's size cannot enlarge the area that it is measured from.
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  overlay: { flex: 1, backgroundColor: overlayColors.scrim },
}));
