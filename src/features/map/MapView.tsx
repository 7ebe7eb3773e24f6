import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { LocationFix } from '../../domain/types';
import { typography } from '../../ui/tokens';
import { Basemap } from './Basemap';
import { layOutLabels } from './labelLayout';
import { LabelView } from './LabelView';
import { useMapColors } from './mapColors';
import { createMapGesture } from './mapGestures';
import { findMarkerAt, type Marker } from './markerModel';
import { MarkerView } from './MarkerView';
import type { MapCamera } from './useMapCamera';
import type { MapContent } from './useMapContent';
import { UserPosition } from './UserPosition';
import type { Viewport } from './viewport';
import { WorldLayer } from './WorldLayer';

interface MapViewProps {
  camera: MapCamera;
  viewport: Viewport;
  content: MapContent;
  fix: LocationFix | null;
  onMarkerPress: (marker: Marker) => void;
}

/** The screen reader skips the drawing; the nearby sheet lists the same museums. */
export function MapView(props: MapViewProps): ReactElement {
  const { camera, viewport, content, fix, onMarkerPress } = props;
  const { markers, cities, zoom } = content;
  const { i18n } = useLingui();
  const { land } = useMapColors();
  const hasMomentum = !useReducedMotion();
  const [pressedKey, setPressedKey] = useState<string>();
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, typography.barLabel.maxScale);

  const labels = useMemo(
    () => layOutLabels({ markers, cities, zoom, language: i18n.locale, textScale }),
    [markers, cities, zoom, i18n.locale, textScale],
  );

  const gesture = useMemo(
    () =>
      createMapGesture({
        camera,
        hasMomentum,
        onPressChange: (touch) =>
          setPressedKey(touch ? findMarkerAt(markers, touch, touch.zoom)?.key : undefined),
        onTap(touch) {
          const marker = findMarkerAt(markers, touch, touch.zoom);
          if (marker) onMarkerPress(marker);
        },
      }),
    [camera, hasMomentum, markers, onMarkerPress],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="map" collapsable={false} style={[styles.map, { backgroundColor: land }]}>
        <Basemap camera={camera} viewport={viewport} />
        <WorldLayer camera={camera}>
          {labels.map(({ key, ...label }) => (
            <LabelView key={key} {...label} textScale={textScale} />
          ))}
          {[...markers].reverse().map(({ key, topMuseum, ...marker }) => (
            <MarkerView
              key={key}
              x={marker.x}
              y={marker.y}
              diameter={marker.diameter}
              museumCount={marker.museumCount}
              hasChecklist={topMuseum.hasChecklist}
              hasFinds={marker.hasFinds}
              isPressed={key === pressedKey}
              testID={`map-${marker.museumCount > 1 ? 'cluster' : 'pin'}-${topMuseum.id}`}
            />
          ))}
          {fix && (
            <UserPosition fix={fix} camera={camera} centerX={(viewport.minX + viewport.maxX) / 2} />
          )}
        </WorldLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ map: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
