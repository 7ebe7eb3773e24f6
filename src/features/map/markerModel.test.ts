import type { MapMuseum } from '../../pack/map/mapMuseum';
import type { MapMarker } from '../../pack/map/markers';
import { layOutLabels } from './labelLayout';
import { createMarkers, findMarkerAt, getExpansionZoom, type Marker } from './markerModel';

/** One screen point at zoom 12, in world coordinates. */
const POINT = 1 / 2 ** 20;

function createMuseum(leafIndex: number, lon = 0): MapMuseum {
  const id = `museum-${leafIndex}`;
  const absentFields = { countryCode: null, hours: null, cityName: null, timeZone: null };
  const defaults = { localizedNames: {}, radiusM: 150, hasChecklist: false, lat: 0 };
  return { id, name: id, leafIndex, museumIndex: leafIndex, lon, ...absentFields, ...defaults };
}

function createPackMarker(firstLeafIndex: number, museumCount: number, x = 0.5): MapMarker {
  const lastLeafIndex = firstLeafIndex + museumCount - 1;
  const topMuseum = createMuseum(firstLeafIndex);
  return { x, y: 0.5, museumCount, firstLeafIndex, lastLeafIndex, maxZoom: 12, topMuseum };
}

function createPins(...offsets: number[]): Marker[] {
  const pins = offsets.map((offset, index) => createPackMarker(index, 1, 0.5 + offset * POINT));
  return createMarkers(pins, [], null);
}

describe('createMarkers', () => {
  const clusters = [createPackMarker(0, 10), createPackMarker(10, 10)];

  it('marks only the cluster that contains a visited museum', () => {
    const markers = createMarkers(clusters, [createMuseum(9)], null);
    expect(markers.map(({ hasFinds }) => hasFinds)).toEqual([true, false]);
  });

  it('counts only the members that pass the filter', () => {
    const markers = createMarkers(clusters, [], [createMuseum(10), createMuseum(19)]);
    expect(markers).toMatchObject([{ firstLeafIndex: 10, museumCount: 2 }]);
  });

  it("turns a cluster with one passing member into that museum's pin", () => {
    expect(createMarkers(clusters, [], [createMuseum(3, 90)])).toMatchObject([
      { museumCount: 1, x: 0.75, topMuseum: { id: 'museum-3' } },
    ]);
  });

  it('keeps a filtered pin in its copy of the world', () => {
    const markers = createMarkers([createPackMarker(0, 10, 1.7)], [], [createMuseum(3, 90)]);
    expect(markers).toMatchObject([{ x: 1.75 }]);
  });

  it('ignores the finds of a museum that the filter hides', () => {
    const markers = createMarkers(clusters, [createMuseum(2)], [createMuseum(3)]);
    expect(markers).toMatchObject([{ hasFinds: false }]);
  });
});

describe('findMarkerAt', () => {
  it('selects the nearer of two markers in reach', () => {
    expect(findMarkerAt(createPins(-20, 10), { x: 0.5, y: 0.5 }, 12)?.firstLeafIndex).toBe(1);
  });

  it('selects nothing outside the 48-point target', () => {
    expect(findMarkerAt(createPins(25), { x: 0.5, y: 0.5 }, 12)).toBeUndefined();
  });
});

describe('getExpansionZoom', () => {
  it('zooms until the cluster splits', () => {
    expect(getExpansionZoom(createPackMarker(0, 2), 5)).toBe(13);
  });

  it('returns null for coincident museums', () => {
    expect(getExpansionZoom({ ...createPackMarker(0, 2), maxZoom: 18 }, 5)).toBeNull();
  });
});

describe('layOutLabels', () => {
  const options = { cities: [], zoom: 12, language: 'en', textScale: 1 };

  it('moves a second label above its pin and omits a third that has no room', () => {
    const labels = layOutLabels({ ...options, markers: createPins(0, 30, 15) });
    expect(labels).toMatchObject([
      { text: 'museum-0', offsetY: 16 },
      { text: 'museum-1', offsetY: -16 },
    ]);
  });

  it('names a cluster after the city that it covers when zoomed out', () => {
    const markers = createMarkers([createPackMarker(0, 500)], [], null);
    const cities = [{ id: 1, name: 'Paris', museumCount: 500, x: 0.5001, y: 0.5 }];
    expect(layOutLabels({ ...options, markers, cities, zoom: 5 })).toMatchObject([
      { text: 'Paris', x: 0.5 },
    ]);
  });
});
