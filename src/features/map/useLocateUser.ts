import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getMetersPerPoint, projectToWorld, wrapNear } from '../../domain/mercator';
import type { LocationFix } from '../../domain/types';
import { usePack } from '../../hooks/PackProvider';
import { usePermission } from '../../hooks/usePermission';
import { listNearestMuseums } from '../../pack/map/nearestMuseums';
import { useServices } from '../../services/services';
import type { MapCamera } from './useMapCamera';
import type { CameraPosition } from './viewport';

/** The map zooms out from the user until this many museums fit, within the zoom range. */
const FRAMED_MUSEUM_COUNT = 5;
const MIN_ZOOM = 7;
const MAX_ZOOM = 15;
const FRAME_RADIUS_RATIO = 0.42;

export type LocationProblem = 'denied' | 'unavailable';

interface LocateUser {
  locateUser: () => void;
  isLocating: boolean;
  problem: LocationProblem | null;
  dismissProblem: () => void;
}

/** Centres the map on the user on request, and on the first `fix` unless they have moved the map. */
export function useLocateUser(
  camera: MapCamera,
  openingPosition: CameraPosition,
  fix: LocationFix | null,
): LocateUser {
  const { location } = useServices();
  const { database } = usePack();
  const queryClient = useQueryClient();
  const { requestPermission } = usePermission('location');
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const hasFramedFix = useRef(false);

  async function frameFix(userFix: LocationFix, moveCamera: MapCamera['flyTo']): Promise<void> {
    const museums = await listNearestMuseums(database, userFix, FRAMED_MUSEUM_COUNT);
    const { x, y } = projectToWorld(userFix);
    const radius = Math.min(camera.size.width, camera.size.height) * FRAME_RADIUS_RATIO;
    const zoom = Math.log2((getMetersPerPoint(y, 0) * radius) / (museums.at(-1)?.distanceM ?? 0));
    moveCamera({
      x: wrapNear(x, camera.x.get()),
      y,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
    });
  }

  const locating = useMutation({
    async mutationFn(): Promise<LocationProblem | null> {
      hasFramedFix.current = true;
      if ((await requestPermission()) !== 'granted') return 'denied';
      const newFix = await location.getLocation();
      if (!newFix) return 'unavailable';
      queryClient.setQueryData(['locationFix'], newFix);
      await frameFix(newFix, camera.flyTo);
      return null;
    },
    onSuccess: setProblem,
    onError: () => setProblem('unavailable'),
  });
  const openingFraming = useMutation({
    mutationFn: (firstFix: LocationFix) => frameFix(firstFix, camera.jumpTo),
  });

  const frameFirstFix = useEffectEvent((firstFix: LocationFix) => {
    const { x, zoom } = camera.getPosition();
    if (x === openingPosition.x && zoom === openingPosition.zoom) openingFraming.mutate(firstFix);
    hasFramedFix.current = true;
  });
  useEffect(() => {
    if (fix && !hasFramedFix.current) frameFirstFix(fix);
  }, [fix]);

  return {
    locateUser: () => locating.mutate(),
    isLocating: locating.isPending,
    problem,
    dismissProblem: () => setProblem(null),
  };
}
