import { useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getWorldScale } from '../../domain/mercator';
import type { Point, Size } from '../../domain/types';
import { type CameraPosition, clampCamera, getViewport, type Viewport } from './viewport';

const FLIGHT_DURATION_MS = 380;
const MOMENTUM_DURATION_MS = 1000;
/** A cubic ease-out starts at three times its mean speed. */
const MOMENTUM_TRAVEL_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;
/** A longer move, in map heights, is a cut: a flight would cross unloaded ground. */
const MAX_FLIGHT_DISTANCE = 2;
const IDLE_DELAY_MS = 200;

const EASE_OUT = Easing.out(Easing.cubic);

/** Every method is a worklet, callable from either thread. */
export interface MapCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  size: Size;
  getPosition: () => CameraPosition;
  /** Also stops any animation. */
  jumpTo: (target: CameraPosition) => void;
  flyTo: (target: CameraPosition) => void;
  /** `velocity` is that of the finger, in screen points per second. */
  startMomentum: (velocity: Point) => void;
}

interface MapCameraState {
  camera: MapCamera;
  viewport: Viewport;
  /** Where the camera last came to rest. */
  idlePosition: CameraPosition;
}

function createCamera(values: Pick<MapCamera, 'x' | 'y' | 'zoom' | 'size'>): MapCamera {
  const { x, y, zoom, size } = values;

  const getPosition = (): CameraPosition => {
    'worklet';
    return { x: x.get(), y: y.get(), zoom: zoom.get() };
  };

  const jumpTo = (target: CameraPosition): void => {
    'worklet';
    const end = clampCamera(target, size);
    x.set(end.x);
    y.set(end.y);
    zoom.set(end.zoom);
  };

  const flyTo = (target: CameraPosition): void => {
    'worklet';
    const start = getPosition();
    const end = clampCamera(target, size);
    const distance =
      Math.hypot(end.x - start.x, end.y - start.y) * getWorldScale(Math.min(start.zoom, end.zoom));
    if (distance > MAX_FLIGHT_DISTANCE * size.height) return jumpTo(end);

    // The centre moves in step with the visible width, so the ground under a zoom stays in place.
    const widthRatio = 2 ** (start.zoom - end.zoom);
    const easePosition = (time: number): number => {
      'worklet';
      const progress = EASE_OUT(time);
      return widthRatio === 1 ? progress : (1 - widthRatio ** progress) / (1 - widthRatio);
    };
    x.set(withTiming(end.x, { duration: FLIGHT_DURATION_MS, easing: easePosition }));
    y.set(withTiming(end.y, { duration: FLIGHT_DURATION_MS, easing: easePosition }));
    zoom.set(withTiming(end.zoom, { duration: FLIGHT_DURATION_MS, easing: EASE_OUT }));
  };

  // `withDecay` stops below a fixed velocity that world coordinates never reach.
  const startMomentum = (velocity: Point): void => {
    'worklet';
    const start = getPosition();
    const travel = MOMENTUM_TRAVEL_SECONDS / getWorldScale(start.zoom);
    const end = clampCamera(
      { x: start.x - velocity.x * travel, y: start.y - velocity.y * travel, zoom: start.zoom },
      size,
    );
    x.set(withTiming(end.x, { duration: MOMENTUM_DURATION_MS, easing: EASE_OUT }));
    y.set(withTiming(end.y, { duration: MOMENTUM_DURATION_MS, easing: EASE_OUT }));
  };

  return { ...values, getPosition, jumpTo, flyTo, startMomentum };
}

function isSameViewport(a: Viewport, b: Viewport): boolean {
  'worklet';
  return (
    a.zoom === b.zoom &&
    a.minX === b.minX &&
    a.maxX === b.maxX &&
    a.minY === b.minY &&
    a.maxY === b.maxY
  );
}

/** The camera lives on the UI thread. React hears of it only when the viewport steps or it rests. */
export function useMapCamera(openingPosition: CameraPosition, size: Size): MapCameraState {
  const [idlePosition, setIdlePosition] = useState(openingPosition);
  const [viewport, setViewport] = useState(() => getViewport(idlePosition, size));
  const x = useSharedValue(idlePosition.x);
  const y = useSharedValue(idlePosition.y);
  const zoom = useSharedValue(idlePosition.zoom);
  const idleTimer = useSharedValue(0);
  const camera = useMemo(() => createCamera({ x, y, zoom, size }), [x, y, zoom, size]);

  useAnimatedReaction(
    () => getViewport({ x: x.get(), y: y.get(), zoom: zoom.get() }, size),
    (current, previous) => {
      if (!previous || !isSameViewport(current, previous)) scheduleOnRN(setViewport, current);
    },
    [size],
  );

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (position, previous) => {
      if (!previous) return;
      const config = { duration: IDLE_DELAY_MS, reduceMotion: ReduceMotion.Never };
      idleTimer.set(0);
      idleTimer.set(
        withTiming(1, config, (isFinished) => {
          if (isFinished) scheduleOnRN(setIdlePosition, position);
        }),
      );
    },
    [],
  );

  return { camera, viewport, idlePosition };
}
