import { createFormatter } from '../../lib/format.js';
import { formatDistance, getRoundDistanceMeters } from './distance.js';

function formatInLocale(distanceMeters, locale) {
  return formatDistance(distanceMeters, { locale, ...createFormatter({ locale }) });
}

test.each([
  [3, 'de-DE', '10 m'],
  [236, 'de-DE', '240 m'],
  [998, 'de-DE', '1 km'],
  [1540, 'de-DE', '1,5 km'],
  [5_837_400, 'de-DE', '5.837 km'],
  [236, 'en-US', '770 ft'],
  [2400, 'en-US', '1.5 mi'],
  [2400, 'en-CA', '2.4 km'],
])('%d metres in %s reads %s', (distanceMeters, locale, expected) => {
  expect(formatInLocale(distanceMeters, locale)).toBe(expected);
});

test.each([
  [740, 'de-DE', '500 m'],
  [31_000, 'de-DE', '20 km'],
  [900, 'en-US', '0.5 mi'],
])('a scale bar of at most %d metres in %s reads %s', (maxMeters, locale, expected) => {
  expect(formatInLocale(getRoundDistanceMeters(maxMeters, locale), locale)).toBe(expected);
});
