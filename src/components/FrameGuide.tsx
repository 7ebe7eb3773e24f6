import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraSubject } from '../domain/photoSize';
import { overlayColors, radii } from '../ui/tokens';

const CORNER_SIZE = 36;
const CORNER_STROKE_WIDTH = 3;

/** Centred on the preview, because the matcher prefers the work nearest the photo's centre. */
export function FrameGuide({ subject }: { subject: CameraSubject }): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.guide, styles[subject]]}>
        {[styles.topRow, styles.bottomRow].map((rowStyle, rowIndex) => (
          <View key={rowIndex} style={rowStyle}>
            <View style={styles.corner} />
            <View style={[styles.corner, styles.mirrored]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guide: { width: '82%', maxWidth: 420, justifyContent: 'space-between' },
  painting: { height: '52%' },
  label: { height: '40%' },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  bottomRow: { flexDirection: 'row', justifyContent: 'space-between', transform: [{ scaleY: -1 }] },
  corner: {
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: overlayColors.content,
    borderTopWidth: CORNER_STROKE_WIDTH,
    borderStartWidth: CORNER_STROKE_WIDTH,
    borderTopStartRadius: radii.card,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
