import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const IDENTITY = { offsetX: 0, offsetY: 0, scale: 1 };
const MIN_PAN_POINTS = 6;

/**
 * Pan, pinch and double tap. `transform` follows the fingers, and `onTransformEnd` gets its last
 * value. They run on the JavaScript thread so that the redrawn map and the reset of `transform`
 * land in one frame.
 */
export function useMapGesture({ size, onTransformEnd }) {
  const [transform, setTransform] = useState(IDENTITY);
  const progressRef = useRef({ transform: IDENTITY, activeCount: 0 });

  const gesture = useMemo(() => {
    function applyChange({ changeX = 0, changeY = 0, scaleChange = 1, focalX = 0, focalY = 0 }) {
      const { offsetX, offsetY, scale } = progressRef.current.transform;
      const pivotX = focalX - size.width / 2;
      const pivotY = focalY - size.height / 2;
      progressRef.current.transform = {
        offsetX: pivotX + (offsetX - pivotX) * scaleChange + changeX,
        offsetY: pivotY + (offsetY - pivotY) * scaleChange + changeY,
        scale: scale * scaleChange,
      };
      setTransform(progressRef.current.transform);
    }

    function startGesture() {
      progressRef.current.activeCount += 1;
    }

    function endGesture() {
      progressRef.current.activeCount -= 1;
      if (progressRef.current.activeCount > 0) return;
      onTransformEnd(progressRef.current.transform);
      progressRef.current.transform = IDENTITY;
      setTransform(IDENTITY);
    }

    function zoomAtTap({ x, y }) {
      onTransformEnd({ offsetX: size.width / 2 - x, offsetY: size.height / 2 - y, scale: 2 });
    }

    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_POINTS)
      .averageTouches(true)
      .withTestId('map-pan');
    const pinch = Gesture.Pinch().withTestId('map-pinch');
    const dragGestures = [pan, pinch].map((dragGesture) =>
      dragGesture.runOnJS(true).onStart(startGesture).onChange(applyChange).onEnd(endGesture),
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .runOnJS(true)
      .onStart(zoomAtTap);
    return Gesture.Race(Gesture.Simultaneous(...dragGestures), doubleTap);
  }, [size, onTransformEnd]);

  return { gesture, transform };
}
