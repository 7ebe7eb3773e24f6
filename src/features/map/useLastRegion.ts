import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { projectToCoordinates, projectToWorld } from '../../domain/mercator';
import type { Size } from '../../domain/types';
import { mapStateSetting } from '../../store/mapState';
import { useAppStore } from '../../store/StoreProvider';
import { type CameraPosition, clampCamera } from './viewport';

/** The Atlantic, with Europe, Africa and the Americas' east in view. The zoom is the minimum. */
const WORLD_REGION = { lat: 20, lon: -25, zoom: 0 };

/** The region that the map last rested on, or the world. */
export function useOpeningPosition(size: Size): CameraPosition {
  const store = useAppStore();
  const [position] = useState(() => {
    const region = store.getSetting(mapStateSetting).lastRegion ?? WORLD_REGION;
    return clampCamera({ ...projectToWorld(region), zoom: region.zoom }, size);
  });
  return position;
}

/** A failed save only costs the next launch its opening region, so it is not reported. */
export function useLastRegionSaving(
  position: CameraPosition,
  openingPosition: CameraPosition,
): void {
  const store = useAppStore();
  const { mutate: saveRegion } = useMutation({
    mutationFn: (restingPosition: CameraPosition) =>
      store.updateSetting(mapStateSetting, {
        lastRegion: { ...projectToCoordinates(restingPosition), zoom: restingPosition.zoom },
      }),
  });
  useEffect(() => {
    if (position !== openingPosition) saveRegion(position);
  }, [position, openingPosition, saveRegion]);
}
