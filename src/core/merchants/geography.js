const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LATITUDE = 85.051129;
// The world's width at zoom 0. Mapbox uses the same value, so one camera serves both maps.
const TILE_SIZE_POINTS = 512;

export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Projects a coordinate to Web Mercator: `x` and `y` run from 0 to 1, from the north-west. */
export function projectCoordinate({ lat, lon }) {
  const latitude = clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  const sine = Math.sin(latitude * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function getWorldSizePoints(zoom) {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function getZoomForWorldSize(worldSizePoints) {
  return Math.log2(worldSizePoints / TILE_SIZE_POINTS);
}

export function getMetersPerPoint({ lat, zoom }) {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelMeters / getWorldSizePoints(zoom);
}

/** The dot product of two such vectors grows as their great-circle distance shrinks. */
export function getUnitVector({ lat, lon }) {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lon * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Great-circle distance. */
export function getDistanceMeters(from, to) {
  const first = getUnitVector(from);
  const second = getUnitVector(to);
  const chordLength = Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(chordLength / 2, 1));
}
