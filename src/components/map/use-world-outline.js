import { useEffect, useState } from 'react';

import { projectWorldOutline } from '../../core/merchants/world-outline.js';

// Natural Earth's public-domain outlines, required on first use to keep them out of the app start.
const TOPOLOGY_LOADERS = {
  coarse: () => require('world-atlas/countries-110m.json'),
  detailed: () => require('world-atlas/countries-50m.json'),
};
const MIN_DETAILED_ZOOM = 3;
// The outlines are kilometres off. Closer than this they would put coastal streets in the sea.
export const MAX_OUTLINE_ZOOM = 8.5;

const outlinePromises = {};

/** The rings to draw at `zoom`. The coarse ones stand in until the detailed ones are ready. */
export function useWorldOutline(zoom) {
  const [ringsByDetail, setRingsByDetail] = useState({});
  const detail = zoom >= MIN_DETAILED_ZOOM && zoom <= MAX_OUTLINE_ZOOM ? 'detailed' : 'coarse';
  useEffect(() => {
    outlinePromises[detail] ??= projectWorldOutline(TOPOLOGY_LOADERS[detail]());
    outlinePromises[detail].then((rings) =>
      setRingsByDetail((previous) => ({ ...previous, [detail]: rings })),
    );
  }, [detail]);
  return ringsByDetail[detail] ?? ringsByDetail.coarse ?? null;
}
