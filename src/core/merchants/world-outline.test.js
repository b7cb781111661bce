import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { getViewport, getViewportPoint } from './camera.js';
import { buildOutlinePath, projectWorldOutline } from './world-outline.js';

const SIZE = { width: 400, height: 400 };
const topology = createRequire(import.meta.url)('world-atlas/countries-50m.json');
const rings = await projectWorldOutline(topology);

/** Whether the drawn path covers `coordinate`, by the even-odd rule. */
function isDrawnAsLand(coordinate, zoom) {
  const viewport = getViewport({ ...coordinate, zoom }, SIZE);
  const { x, y } = getViewportPoint(viewport, coordinate);
  let crossingCount = 0;
  for (const ringPath of buildOutlinePath(rings, viewport).match(/[^MZ]+/g) ?? []) {
    const vertices = ringPath.split('L').map((vertex) => vertex.split(' ').map(Number));
    vertices.forEach(([x1, y1], index) => {
      const [x2, y2] = vertices.at(index - 1);
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) crossingCount += 1;
    });
  }
  return crossingCount % 2 === 1;
}

for (const [name, lat, lon, isLand] of [
  ['Madrid', 40.4, -3.7, true],
  ['Siberia, whose outline crosses the antimeridian', 62, 100, true],
  ['Brasília', -15.8, -47.9, true],
  ['the Norwegian Sea, level with that crossing', 67, 0, false],
  ['the Indian Ocean, level with Fiji', -16.5, 80, false],
]) {
  test(`${name} is ${isLand ? 'land' : 'water'} at every zoom`, () => {
    for (const zoom of [1, 4, 8]) assert.equal(isDrawnAsLand({ lat, lon }, zoom), isLand);
  });
}

test('leaves out the vertices beyond the viewport', () => {
  const path = buildOutlinePath(rings, getViewport({ lat: 62, lon: 100, zoom: 8 }, SIZE));
  assert.ok(path.split('L').length < 50);
});
