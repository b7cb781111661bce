import { getViewportPoint } from '../../core/merchants/camera.js';
import { PIN_LABEL_HEIGHT, PIN_LABEL_WIDTH } from './pins.js';

const PIN_RADIUS = 19;

/** The keys of the merchant pins whose name fits below them, clear of `obstacles` and each other. */
export function findLabelledPinKeys({ pins, obstacles, viewport }) {
  const boxes = [...pins, ...obstacles].map((coordinate) => ({
    ...getViewportPoint(viewport, coordinate),
    halfWidth: PIN_RADIUS,
    halfHeight: PIN_RADIUS,
  }));
  const labelledKeys = new Set();
  pins.forEach((pin, index) => {
    if (pin.merchant === null) return;
    const label = {
      x: boxes[index].x,
      y: boxes[index].y + PIN_RADIUS + PIN_LABEL_HEIGHT / 2 + 1,
      halfWidth: PIN_LABEL_WIDTH / 2,
      halfHeight: PIN_LABEL_HEIGHT / 2,
    };
    if (boxes.some((box) => isOverlapping(box, label))) return;
    boxes.push(label);
    labelledKeys.add(pin.key);
  });
  return labelledKeys;
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}
