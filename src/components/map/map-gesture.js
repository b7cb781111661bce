import { Gesture } from 'react-native-gesture-handler';

export const IDENTITY_TRANSFORM = { offsetX: 0, offsetY: 0, scale: 1 };
const MIN_PAN_POINTS = 6;
const MAX_TAP_POINTS = 20;

/**
 * Pan, pinch and double tap. `onTransform` follows the fingers, and `onTransformEnd` gets the last
 * value. They run on the JavaScript thread so that the redrawn map and the reset of the transform
 * land in one frame.
 */
export function createMapGesture({ size, onTransform, onTransformEnd }) {
  const progress = { transform: IDENTITY_TRANSFORM, activeCount: 0 };

  function startGesture() {
    progress.activeCount += 1;
  }

  function applyChange({ changeX = 0, changeY = 0, scaleChange = 1, focalX = 0, focalY = 0 }) {
    const { offsetX, offsetY, scale } = progress.transform;
    const pivotX = focalX - size.width / 2;
    const pivotY = focalY - size.height / 2;
    progress.transform = {
      offsetX: pivotX + (offsetX - pivotX) * scaleChange + changeX,
      offsetY: pivotY + (offsetY - pivotY) * scaleChange + changeY,
      scale: scale * scaleChange,
    };
    onTransform(progress.transform);
  }

  function endGesture() {
    progress.activeCount = Math.max(progress.activeCount - 1, 0);
    if (progress.activeCount > 0) return;
    onTransformEnd(progress.transform);
    progress.transform = IDENTITY_TRANSFORM;
    onTransform(IDENTITY_TRANSFORM);
  }

  function zoomAtTap({ x, y }) {
    onTransformEnd({ offsetX: size.width / 2 - x, offsetY: size.height / 2 - y, scale: 2 });
  }

  const pan = Gesture.Pan().minDistance(MIN_PAN_POINTS).averageTouches(true).withTestId('map-pan');
  const dragGestures = [pan, Gesture.Pinch()].map((gesture) =>
    gesture.runOnJS(true).onStart(startGesture).onChange(applyChange).onEnd(endGesture),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_POINTS)
    .runOnJS(true)
    .onStart(zoomAtTap);
  return Gesture.Race(Gesture.Simultaneous(...dragGestures), doubleTap);
}
