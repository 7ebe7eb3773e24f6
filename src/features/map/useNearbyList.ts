import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { projectToCoordinates, projectToWorld, wrapNear } from '../../domain/mercator';
import type { Coordinates, Size } from '../../domain/types';
import { usePack } from '../../hooks/PackProvider';
import { listMapMuseums, type MapMuseum } from '../../pack/map/mapMuseum';
import { listMarkers } from '../../pack/map/markers';
import { listNearestMuseums, sortByDistance } from '../../pack/map/nearestMuseums';
import { NEARBY_LIMIT } from './mapQueries';
import { type CameraPosition, containsPoint, getVisibleBounds } from './viewport';

/** Above a country or a continent, the distance from the map's centre means nothing. */
const MIN_CENTER_ORIGIN_ZOOM = 8;

export interface NearbyList {
  /** What the distances are measured from; with `none` the list is in order of prominence. */
  origin: 'user' | 'mapCenter' | 'none';
  museums: (MapMuseum & { distanceM?: number })[];
}

interface NearbyListOptions {
  position: CameraPosition;
  size: Size;
  fix: Coordinates | null;
  filterMuseums: MapMuseum[] | null;
}

export function useNearbyList(options: NearbyListOptions): {
  list: NearbyList | undefined;
  isError: boolean;
} {
  const { position, size, fix, filterMuseums } = options;
  const { manifest, database } = usePack();
  const bounds = getVisibleBounds(position, size);

  function isInView(coordinates: Coordinates): boolean {
    const { x, y } = projectToWorld(coordinates);
    return containsPoint(bounds, { x: wrapNear(x, position.x), y });
  }

  const userOrigin = fix && isInView(fix) ? fix : null;

  async function listByDistance(origin: Coordinates): Promise<NearbyList['museums']> {
    if (filterMuseums) return sortByDistance(filterMuseums, origin).slice(0, NEARBY_LIMIT);
    return listNearestMuseums(database, origin, NEARBY_LIMIT);
  }

  async function listBestKnown(): Promise<MapMuseum[]> {
    if (filterMuseums) {
      return filterMuseums.filter(isInView).sort((a, b) => a.museumIndex - b.museumIndex);
    }
    const markers = await listMarkers(database, bounds, Math.floor(position.zoom));
    const museumIds = markers.slice(0, NEARBY_LIMIT).map(({ topMuseum }) => topMuseum.id);
    return listMapMuseums(database, museumIds);
  }

  async function readList(): Promise<NearbyList> {
    if (userOrigin) return { origin: 'user', museums: await listByDistance(userOrigin) };
    const bestKnown = position.zoom < MIN_CENTER_ORIGIN_ZOOM ? await listBestKnown() : [];
    if (bestKnown.length > 0) return { origin: 'none', museums: bestKnown };
    return { origin: 'mapCenter', museums: await listByDistance(projectToCoordinates(position)) };
  }

  const filterIds = filterMuseums?.map(({ id }) => id);
  const { data, isError } = useQuery({
    queryKey: ['map', 'nearby', manifest.version, userOrigin ?? position, filterIds],
    queryFn: readList,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { list: data, isError };
}
