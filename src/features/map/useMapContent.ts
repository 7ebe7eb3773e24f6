import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePack } from '../../hooks/PackProvider';
import type { MapCity } from '../../pack/map/cities';
import { listChecklistMuseums, listMapMuseums, type MapMuseum } from '../../pack/map/mapMuseum';
import { useCollectedMuseums } from '../../store/collectionQueries';
import { readViewport, type ViewportData } from './mapQueries';
import { createMarkers, type Marker, sortByLeafIndex } from './markerModel';
import type { Viewport } from './viewport';

export type MapFilter = 'checklist' | 'visited';

export interface MapContent {
  markers: Marker[];
  cities: MapCity[];
  /** The zoom for which `markers` and `cities` were read, which can trail the camera's. */
  zoom: number;
  /** In leaf order. Null without a filter, and until the filter's museums have loaded. */
  filterMuseums: MapMuseum[] | null;
  isError: boolean;
}

const EMPTY_VIEWPORT_DATA: ViewportData = { markers: [], cities: [], zoom: 0 };
const NO_MUSEUMS: MapMuseum[] = [];

export function useMapContent(viewport: Viewport, filter: MapFilter | null): MapContent {
  const { manifest, database } = usePack();
  const visitedIds = useCollectedMuseums().map(({ museumId }) => museumId);

  const viewportQuery = useQuery({
    queryKey: ['map', 'viewport', manifest.version, viewport],
    queryFn: () => readViewport(database, viewport),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const visitedQuery = useQuery({
    queryKey: ['map', 'visited', manifest.version, visitedIds],
    queryFn: () => listMapMuseums(database, visitedIds).then(sortByLeafIndex),
    placeholderData: keepPreviousData,
  });
  const checklistQuery = useQuery({
    queryKey: ['map', 'checklist', manifest.version],
    queryFn: () => listChecklistMuseums(database).then(sortByLeafIndex),
    enabled: filter === 'checklist',
  });

  const { markers: packMarkers, cities, zoom } = viewportQuery.data ?? EMPTY_VIEWPORT_DATA;
  const visitedMuseums = visitedQuery.data ?? NO_MUSEUMS;
  const filterQueries = { checklist: checklistQuery, visited: visitedQuery };
  const filterMuseums = (filter && filterQueries[filter].data) ?? null;
  const markers = useMemo(
    () => createMarkers(packMarkers, visitedMuseums, filterMuseums),
    [packMarkers, visitedMuseums, filterMuseums],
  );
  const isError = viewportQuery.isError || visitedQuery.isError || checklistQuery.isError;
  return { markers, cities, zoom, filterMuseums, isError };
}
