import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getNearbyCamera,
  getViewport,
  getViewportPoint,
  MAX_ZOOM,
  transformCamera,
} from './camera.js';

const SIZE = { width: 400, height: 400 };
const CAMERA = { lat: 47, lon: 8, zoom: 10 };

function getRoundedPoint(camera, coordinate) {
  const { x, y } = getViewportPoint(getViewport(camera, SIZE), coordinate);
  return { x: Math.round(x), y: Math.round(y) };
}

test('a coordinate follows the pan and the pinch', () => {
  const camera = transformCamera(CAMERA, { offsetX: 30, offsetY: -50, scale: 4 });
  assert.deepEqual(getRoundedPoint(camera, CAMERA), { x: 230, y: 150 });
  assert.equal(camera.zoom, 12);
});

test('the zoom stops at its maximum', () => {
  assert.equal(transformCamera(CAMERA, { scale: 1e9 }).zoom, MAX_ZOOM);
});

test('a pan stops at the edge of the world', () => {
  assert.equal(transformCamera(CAMERA, { offsetX: -1e9 }).lon, 180);
});

test('the nearby camera shows a merchant that is 30 km away', () => {
  const merchant = { lat: 47, lon: 8.4 };
  const { x } = getRoundedPoint(getNearbyCamera(CAMERA, [merchant], SIZE), merchant);
  assert.ok(x > SIZE.width / 2 && x < SIZE.width);
});
