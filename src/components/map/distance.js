const METRIC_UNITS = {
  short: { symbol: 'm', meters: 1 },
  long: { symbol: 'km', meters: 1000 },
  maxShortMeters: 995,
};
const IMPERIAL_UNITS = {
  short: { symbol: 'ft', meters: 0.3048 },
  long: { symbol: 'mi', meters: 1609.344 },
  maxShortMeters: 303,
};
// The regions whose road signs give miles.
const IMPERIAL_LOCALE_PATTERN = /-(US|GB|LR|MM)(-|$)/;

function getUnit(distanceMeters, locale) {
  const units = IMPERIAL_LOCALE_PATTERN.test(locale) ? IMPERIAL_UNITS : METRIC_UNITS;
  const isShort = distanceMeters < units.maxShortMeters;
  return { ...(isShort ? units.short : units.long), isShort };
}

/** Formats a distance in the units of `locale`, no more precisely than a phone's position is. */
export function formatDistance(distanceMeters, { locale, formatNumber }) {
  const { symbol, meters, isShort } = getUnit(distanceMeters, locale);
  const value = distanceMeters / meters;
  if (isShort) return `${formatNumber(Math.max(Math.round(value / 10) * 10, 10))} ${symbol}`;
  return `${formatNumber(value < 10 ? Math.round(value * 10) / 10 : Math.round(value))} ${symbol}`;
}

/** The longest round distance (1, 2 or 5 times a power of ten units) up to `maxMeters`. */
export function getRoundDistanceMeters(maxMeters, locale) {
  const { meters } = getUnit(maxMeters, locale);
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters / meters));
  const multiple = [5, 2].find((factor) => factor * magnitude * meters <= maxMeters) ?? 1;
  return multiple * magnitude * meters;
}
