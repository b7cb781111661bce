import { feature } from 'topojson-client';
import { createYielder } from '../scheduling.js';
import { projectCoordinate } from './geography.js';

// ISO 3166 code. Its outline circles the pole, which Web Mercator cannot draw.
const ANTARCTICA_ID = '010';
const MIN_SEGMENT_POINTS = 1.5;

/** Projects the countries of a world-atlas topology to rings, in time slices. */
export async function projectWorldOutline(topology) {
  const yieldIfDue = createYielder();
  const rings = [];
  for (const country of topology.objects.countries.geometries) {
    if (country.id === ANTARCTICA_ID) continue;
    const polygons = country.type === 'Polygon' ? [country.arcs] : country.arcs;
    for (const arcs of polygons) {
      const { coordinates } = feature(topology, { type: 'Polygon', arcs }).geometry;
      rings.push(...coordinates.map(projectRing));
      await yieldIfDue();
    }
  }
  return rings;
}

function projectRing(coordinates) {
  const ring = { xs: [], ys: [], left: Infinity, right: -Infinity, top: 1, bottom: 0 };
  let previousX = null;
  for (let index = 0; index < coordinates.length; index += 1) {
    const point = projectCoordinate({ lon: coordinates[index][0], lat: coordinates[index][1] });
    // A ring that crosses the antimeridian continues past the edge instead of jumping back.
    const x = previousX === null ? point.x : point.x + Math.round(previousX - point.x);
    ring.xs.push(x);
    ring.ys.push(point.y);
    if (x < ring.left) ring.left = x;
    if (x > ring.right) ring.right = x;
    if (point.y < ring.top) ring.top = point.y;
    if (point.y > ring.bottom) ring.bottom = point.y;
    previousX = x;
  }
  const shift = Math.floor((ring.left + ring.right) / 2);
  if (shift === 0) return ring;
  const xs = ring.xs.map((x) => x - shift);
  return { ...ring, xs, left: ring.left - shift, right: ring.right - shift };
}

/** Returns SVG path data for the rings in `viewport`, without the vertices that cannot be seen. */
export function buildOutlinePath(rings, viewport) {
  return rings
    .filter(
      (ring) =>
        ring.right >= viewport.left &&
        ring.left <= viewport.right &&
        ring.bottom >= viewport.top &&
        ring.top <= viewport.bottom,
    )
    .map((ring) => buildRingPath(ring, viewport))
    .join('');
}

function buildRingPath({ xs, ys }, { left, right, top, bottom, worldSizePoints }) {
  // Cohen-Sutherland outcode: one bit for each edge of the viewport that the vertex is beyond.
  const getOutcode = (index) =>
    (xs[index] < left ? 1 : 0) |
    (xs[index] > right ? 2 : 0) |
    (ys[index] < top ? 4 : 0) |
    (ys[index] > bottom ? 8 : 0);
  const minimumSegment = MIN_SEGMENT_POINTS / worldSizePoints;
  const vertices = [];
  let keptIndex = 0;
  let keptOutcode = 0;
  let nextOutcode = getOutcode(0);
  for (let index = 0; index < xs.length - 1; index += 1) {
    const outcode = nextOutcode;
    nextOutcode = getOutcode(index + 1);
    if (keptOutcode & outcode & nextOutcode) continue;
    const length = Math.abs(xs[index] - xs[keptIndex]) + Math.abs(ys[index] - ys[keptIndex]);
    if (index > 0 && length < minimumSegment) continue;
    const x = Math.round((xs[index] - left) * worldSizePoints * 2) / 2;
    const y = Math.round((ys[index] - top) * worldSizePoints * 2) / 2;
    vertices.push(`${x} ${y}`);
    keptIndex = index;
    keptOutcode = outcode;
  }
  return vertices.length < 3 ? '' : `M${vertices.join('L')}Z`;
}
