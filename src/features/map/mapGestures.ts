import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getWorldScale } from '../../domain/mercator';
import type { Point } from '../../domain/types';
import type { MapCamera } from './useMapCamera';
import { projectScreenToWorld, zoomAround } from './viewport';

/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MIN_PAN_DISTANCE = 6;

export interface MapTouch extends Point {
  /** The camera's zoom at the time of the touch, whose position is in world coordinates. */
  zoom: number;
}

interface MapGestureOptions {
  camera: MapCamera;
  hasMomentum: boolean;
  /** Called with null when the touch ends or becomes another gesture. */
  onPressChange: (touch: MapTouch | null) => void;
  onTap: (touch: MapTouch) => void;
}

/** Pan, pinch and both zoom taps move the camera without leaving the UI thread. */
export function createMapGesture(options: MapGestureOptions): ComposedGesture {
  const { camera, hasMomentum, onPressChange, onTap } = options;
  const { size, getPosition, jumpTo, flyTo, startMomentum } = camera;

  const getTouch = (screenPoint: Point): MapTouch => {
    'worklet';
    const position = getPosition();
    return { ...projectScreenToWorld(screenPoint, position, size), zoom: position.zoom };
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .minDistance(MIN_PAN_DISTANCE)
    .onBegin(() => jumpTo(getPosition()))
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = getPosition();
      const scale = getWorldScale(zoom);
      jumpTo({ x: x - changeX / scale, y: y - changeY / scale, zoom });
    })
    .onEnd(({ velocityX, velocityY }, isSuccess) => {
      if (isSuccess && hasMomentum) startMomentum({ x: velocityX, y: velocityY });
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      jumpTo(zoomAround(getPosition(), { x: focalX, y: focalY }, Math.log2(scaleChange), size));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart((event) => flyTo(zoomAround(getPosition(), event, 1, size)));

  const twoFingerTap = Gesture.Tap()
    .minPointers(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => flyTo(zoomAround(getPosition(), event, -1, size)));

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin((event) => scheduleOnRN(onPressChange, getTouch(event)))
    .onStart((event) => scheduleOnRN(onTap, getTouch(event)))
    .onFinalize(() => scheduleOnRN(onPressChange, null));

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    twoFingerTap,
    Gesture.Exclusive(doubleTap, tap),
  );
}
