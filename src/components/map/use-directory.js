import { useStore } from 'zustand';

import { getDistanceMeters } from '../../core/merchants/geography.js';
import { useApplication, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { formatDistance } from './distance.js';

export function useDirectory(selector) {
  return useStore(useApplication().merchants.store, selector);
}

/** How far `coordinate` is from the user, or null while the position is unknown. */
export function useDistanceText(coordinate) {
  const position = useDirectory((state) => state.position);
  const { locale } = useServices();
  const { formatNumber } = useFormat();
  if (position === null) return null;
  return formatDistance(getDistanceMeters(position, coordinate), { locale, formatNumber });
}
