import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { projectToWorld, wrapNear } from '../../domain/mercator';
import type { Point, Size } from '../../domain/types';
import { useLocationFix } from '../../hooks/useLocationFix';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/tokens';
import { CoincidentSheet } from './CoincidentSheet';
import { LocationProblemSheet } from './LocationProblemSheet';
import { MapControls } from './MapControls';
import { MapToolbar } from './MapToolbar';
import { MapView } from './MapView';
import { getExpansionZoom, type Marker } from './markerModel';
import { NearbySheet } from './NearbySheet';
import { SearchModal } from './SearchModal';
import { useLastRegionSaving, useOpeningPosition } from './useLastRegion';
import { useLocateUser } from './useLocateUser';
import { useMapCamera } from './useMapCamera';
import { type MapFilter, useMapContent } from './useMapContent';
import { useNearbyList } from './useNearbyList';

const CITY_ZOOM = 12.5;
const MUSEUM_ZOOM = 16;
const COLLAPSED_SHEET_RATIO = 0.27;

export function MapScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height });
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [filter, setFilter] = useState<MapFilter | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [coincidentMarker, setCoincidentMarker] = useState<Marker | null>(null);

  const fix = useLocationFix();
  const openingPosition = useOpeningPosition(size);
  const { camera, viewport, idlePosition } = useMapCamera(openingPosition, size);
  useLastRegionSaving(idlePosition, openingPosition);
  const locator = useLocateUser(camera, openingPosition, fix);
  const content = useMapContent(viewport, filter);
  const { filterMuseums } = content;
  const nearby = useNearbyList({ position: idlePosition, size, fix, filterMuseums });

  const openMuseum = useCallback(
    ({ id }: { id: string }) => {
      setCoincidentMarker(null);
      navigation.navigate('MuseumDetail', { museumId: id });
    },
    [navigation],
  );

  const handleMarkerPress = useCallback(
    (marker: Marker) => {
      haptics.playEffect('selection');
      if (marker.museumCount === 1) return openMuseum(marker.topMuseum);
      const zoom = getExpansionZoom(marker, camera.zoom.get());
      if (zoom === null) setCoincidentMarker(marker);
      else camera.flyTo({ x: marker.x, y: marker.y, zoom });
    },
    [camera, haptics, openMuseum],
  );

  /** Search covers every museum, so a filter could hide the result. */
  function showSearchResult({ x, y }: Point, zoom: number): void {
    setIsSearching(false);
    setFilter(null);
    camera.jumpTo({ x: wrapNear(x, camera.x.get()), y, zoom });
  }

  function openSearchedMuseum(museum: MapMuseum): void {
    showSearchResult(projectToWorld(museum), MUSEUM_ZOOM);
    openMuseum(museum);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const collapsedSheetHeight = Math.round(size.height * COLLAPSED_SHEET_RATIO);
  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <MapView
        camera={camera}
        viewport={viewport}
        content={content}
        fix={fix}
        onMarkerPress={handleMarkerPress}
      />
      <View style={[styles.overlay, { paddingBottom: collapsedSheetHeight }]}>
        <View
          style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}
          onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
        >
          <MapToolbar
            filter={filter}
            onFilterChange={setFilter}
            onSearchPress={() => setIsSearching(true)}
          />
          {(content.isError || nearby.isError) && (
            <Notice tone="danger" title={t`Couldn't read the catalogue`}>
              <Button
                variant="secondary"
                label={t`Try again`}
                onPress={() => queryClient.invalidateQueries({ queryKey: ['map'] })}
              />
            </Notice>
          )}
        </View>
        <MapControls
          camera={camera}
          isLocating={locator.isLocating}
          onLocatePress={locator.locateUser}
        />
      </View>
      <NearbySheet
        list={nearby.list}
        collapsedHeight={collapsedSheetHeight}
        expandedHeight={Math.max(size.height - toolbarHeight, 2 * collapsedSheetHeight)}
        emptyMessage={
          filter === 'visited'
            ? t`Scan a work inside a museum and the museum appears here.`
            : t`No museums found`
        }
        onMuseumPress={openMuseum}
      />
      {isSearching && (
        <SearchModal
          fix={fix}
          onMuseumPress={openSearchedMuseum}
          onCityPress={(city) => showSearchResult(city, CITY_ZOOM)}
          onClose={() => setIsSearching(false)}
        />
      )}
      {coincidentMarker && (
        <CoincidentSheet
          marker={coincidentMarker}
          filterMuseums={filterMuseums}
          onMuseumPress={openMuseum}
          onClose={() => setCoincidentMarker(null)}
        />
      )}
      {locator.problem && (
        <LocationProblemSheet
          problem={locator.problem}
          onRetry={locator.locateUser}
          onClose={locator.dismissProblem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  toolbar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.margin,
    pointerEvents: 'box-none',
  },
});
