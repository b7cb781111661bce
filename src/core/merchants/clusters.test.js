import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_MERCHANTS, SAMPLE_POSITION } from '../../../dev/fixtures/merchants.js';
import {
  getClusterCamera,
  getViewport,
  getViewportPoint,
  getWorldCamera,
  MAX_ZOOM,
} from './camera.js';
import { clusterEntries, MIN_PIN_DISTANCE_POINTS } from './clusters.js';
import { encodeMerchantFile } from './merchant-file.js';
import { loadMerchantIndex } from './merchant-index.js';

const SIZE = { width: 390, height: 480 };
const loadEntries = async (merchants) =>
  (await loadMerchantIndex(encodeMerchantFile(merchants))).entries;
const entries = await loadEntries(SAMPLE_MERCHANTS);
const viewports = fc
  .double({ min: -0.5, max: MAX_ZOOM, noNaN: true })
  .map((zoom) => getViewport({ ...SAMPLE_POSITION, zoom }, SIZE));

test('every merchant in the viewport is in exactly one pin', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const visibleCount = SAMPLE_MERCHANTS.map((merchant) =>
        getViewportPoint(viewport, merchant),
      ).filter(({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height).length;
      const pins = clusterEntries(entries, viewport);
      assert.equal(
        pins.reduce((sum, pin) => sum + pin.merchantCount, 0),
        visibleCount,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('no two pins overlap', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const points = clusterEntries(entries, viewport).map((pin) =>
        getViewportPoint(viewport, pin),
      );
      return points.every((point, index) =>
        points
          .slice(0, index)
          .every(
            ({ x, y }) => Math.hypot(x - point.x, y - point.y) > MIN_PIN_DISTANCE_POINTS - 0.01,
          ),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a lone merchant is its own pin', () => {
  const merchant = SAMPLE_MERCHANTS.at(-1);
  const pins = clusterEntries(entries, getViewport({ ...merchant, zoom: 10 }, SIZE));
  assert.deepEqual(
    pins.map((pin) => pin.merchant.id),
    [merchant.id],
  );
});

test('opening a cluster splits it', () => {
  const camera = getWorldCamera(SIZE);
  const [largest] = clusterEntries(entries, getViewport(camera, SIZE));
  const pins = clusterEntries(
    entries,
    getViewport(getClusterCamera(largest.bounds, camera, SIZE), SIZE),
  );
  assert.ok(pins.length > 1 && pins.every((pin) => pin.merchantCount < largest.merchantCount));
});

test('a cluster of merchants at one coordinate opens at the maximum zoom', async () => {
  const twins = await loadEntries([SAMPLE_MERCHANTS[0], { ...SAMPLE_MERCHANTS[0], id: 'twin' }]);
  const camera = getWorldCamera(SIZE);
  const [cluster] = clusterEntries(twins, getViewport(camera, SIZE));
  assert.equal(getClusterCamera(cluster.bounds, camera, SIZE).zoom, MAX_ZOOM);
});
