// A camera is { lat, lon, zoom }; a size is { width, height } in points.
import {
  clampNumber,
  getWorldSizePoints,
  getZoomForWorldSize,
  projectCoordinate,
  unprojectPoint,
} from './geography.js';

export const MIN_ZOOM = -0.8;
export const MAX_ZOOM = 19;
export const CITY_ZOOM = 12;
export const STREET_ZOOM = 15;
const MIN_NEARBY_ZOOM = 5;
const MAX_NEARBY_ZOOM = 14;
const NEARBY_PADDING_POINTS = 48;
const FIT_PADDING_POINTS = 64;

/** Shows the world across the width of the view. */
export function getWorldCamera(size) {
  return { lat: 22, lon: 8, zoom: clampZoom(getZoomForWorldSize(size.width)) };
}

/** The projected area that `camera` shows, extended by `marginPoints` on every side. */
export function getViewport(camera, size, marginPoints = 0) {
  const center = projectCoordinate(camera);
  const worldSizePoints = getWorldSizePoints(camera.zoom);
  const halfWidth = (size.width / 2 + marginPoints) / worldSizePoints;
  const halfHeight = (size.height / 2 + marginPoints) / worldSizePoints;
  return {
    left: center.x - halfWidth,
    right: center.x + halfWidth,
    top: center.y - halfHeight,
    bottom: center.y + halfHeight,
    worldSizePoints,
  };
}

/** Where `coordinate` is drawn, in points from the viewport's top-left corner. */
export function getViewportPoint(viewport, coordinate) {
  const { x, y } = projectCoordinate(coordinate);
  return {
    x: (x - viewport.left) * viewport.worldSizePoints,
    y: (y - viewport.top) * viewport.worldSizePoints,
  };
}

/** The camera after the map is scaled about the view's centre and then moved by an offset. */
export function transformCamera(camera, { offsetX = 0, offsetY = 0, scale = 1 }) {
  const zoom = clampZoom(camera.zoom + Math.log2(scale));
  const center = projectCoordinate(camera);
  // The unclamped size keeps the centre where the gesture left it when the zoom is at a limit.
  const worldSizePoints = getWorldSizePoints(camera.zoom) * scale;
  const x = clampNumber(center.x - offsetX / worldSizePoints, 0, 1);
  const y = clampNumber(center.y - offsetY / worldSizePoints, 0, 1);
  return { ...unprojectPoint({ x, y }), zoom };
}

/** Fits the projected `bounds` of a cluster, and always zooms in by at least one level. */
export function getClusterCamera(bounds, camera, size) {
  const worldSizePoints = Math.min(
    Math.max(size.width - 2 * FIT_PADDING_POINTS, 1) / (bounds.right - bounds.left),
    Math.max(size.height - 2 * FIT_PADDING_POINTS, 1) / (bounds.bottom - bounds.top),
  );
  const center = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  const zoom = Math.max(getZoomForWorldSize(worldSizePoints), camera.zoom + 1);
  return { ...unprojectPoint(center), zoom: clampZoom(zoom) };
}

/** Centres on `position`, close enough for a walk but far enough to include `merchants`. */
export function getNearbyCamera(position, merchants, size) {
  const center = projectCoordinate(position);
  const halfWidth = Math.max(size.width / 2 - NEARBY_PADDING_POINTS, 1);
  const halfHeight = Math.max(size.height / 2 - NEARBY_PADDING_POINTS, 1);
  const worldSizes = merchants
    .map(projectCoordinate)
    .flatMap(({ x, y }) => [
      halfWidth / Math.abs(x - center.x),
      halfHeight / Math.abs(y - center.y),
    ]);
  const zoom = getZoomForWorldSize(Math.min(...worldSizes));
  return { ...position, zoom: clampNumber(zoom, MIN_NEARBY_ZOOM, MAX_NEARBY_ZOOM) };
}

function clampZoom(zoom) {
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}
