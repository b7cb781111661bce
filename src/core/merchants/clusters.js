import { unprojectPoint } from './geography.js';

// Pins closer than this would overlap or be too close to tap.
export const MIN_PIN_DISTANCE_POINTS = 52;
const CELL_SIZE_POINTS = 36;

/**
 * Groups the entries inside `viewport` into pins: `{ key, lat, lon, merchantCount, merchant,
 * bounds }`, where `merchant` is null for a cluster. The grid is fixed to the world, so panning
 * does not regroup the pins.
 */
export function clusterEntries(entries, viewport) {
  const cells = groupIntoCells(entries, viewport);
  const clusters = mergeNearbyCells(cells, MIN_PIN_DISTANCE_POINTS / viewport.worldSizePoints);
  return clusters.map(({ x, y, count, firstMerchant, left, right, top, bottom }) => ({
    key: firstMerchant.id,
    ...unprojectPoint({ x, y }),
    merchantCount: count,
    merchant: count === 1 ? firstMerchant : null,
    bounds: { left, right, top, bottom },
  }));
}

// This loop visits every merchant, so it avoids calls and iterators (see merchant-index.js).
function groupIntoCells(entries, { left, right, top, bottom, worldSizePoints }) {
  const cellsPerWorld = worldSizePoints / CELL_SIZE_POINTS;
  const firstColumn = Math.floor(left * cellsPerWorld);
  const firstRow = Math.floor(top * cellsPerWorld);
  const columnCount = Math.floor(right * cellsPerWorld) - firstColumn + 1;
  const rowCount = Math.floor(bottom * cellsPerWorld) - firstRow + 1;
  const cells = new Array(columnCount * rowCount).fill(null);
  for (let index = 0; index < entries.length; index += 1) {
    const { x, y } = entries[index];
    if (x < left || x > right || y < top || y > bottom) continue;
    const column = (x * cellsPerWorld - firstColumn) | 0;
    const row = (y * cellsPerWorld - firstRow) | 0;
    const cell = (cells[row * columnCount + column] ??= createCell(entries[index]));
    cell.count += 1;
    cell.sumX += x;
    cell.sumY += y;
    if (x < cell.left) cell.left = x;
    if (x > cell.right) cell.right = x;
    if (y < cell.top) cell.top = y;
    if (y > cell.bottom) cell.bottom = y;
  }
  return cells.filter((cell) => cell !== null);
}

function createCell({ merchant, x, y }) {
  return {
    firstMerchant: merchant,
    count: 0,
    sumX: 0,
    sumY: 0,
    left: x,
    right: x,
    top: y,
    bottom: y,
  };
}

// A cluster stays at the centroid of its fullest cell, which keeps the clusters apart.
function mergeNearbyCells(cells, minimumDistance) {
  const clusters = [];
  for (const cell of cells.sort((first, second) => second.count - first.count)) {
    const x = cell.sumX / cell.count;
    const y = cell.sumY / cell.count;
    const cluster = clusters.find(
      (other) => Math.hypot(other.x - x, other.y - y) < minimumDistance,
    );
    if (!cluster) {
      clusters.push({ ...cell, x, y });
      continue;
    }
    cluster.count += cell.count;
    cluster.left = Math.min(cluster.left, cell.left);
    cluster.right = Math.max(cluster.right, cell.right);
    cluster.top = Math.min(cluster.top, cell.top);
    cluster.bottom = Math.max(cluster.bottom, cell.bottom);
  }
  return clusters;
}
