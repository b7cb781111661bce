import { getDistanceMeters } from './geography.js';

const TOP_CITY_COUNT = 20;
// Places with the same city name that are further apart than this are in different cities.
const CITY_RADIUS_METERS = 60_000;

/** The cities with the most merchants, as `{ name, lat, lon, merchantCount }`. */
export function findTopCities(merchants) {
  const groupsByName = new Map();
  for (const merchant of merchants) {
    if (merchant.city === null) continue;
    if (!groupsByName.has(merchant.city)) groupsByName.set(merchant.city, []);
    const groups = groupsByName.get(merchant.city);
    const group = groups.find(([first]) => getDistanceMeters(first, merchant) < CITY_RADIUS_METERS);
    if (group) group.push(merchant);
    else groups.push([merchant]);
  }
  return [...groupsByName.values()]
    .flat()
    .sort((first, second) => second.length - first.length)
    .slice(0, TOP_CITY_COUNT)
    .map((group) => ({
      name: group[0].city,
      lat: getMedian(group.map(({ lat }) => lat)),
      lon: getMedian(group.map(({ lon }) => lon)),
      merchantCount: group.length,
    }));
}

function getMedian(values) {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
