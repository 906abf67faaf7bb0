export { decodeCities, suggestedCities, type Cities, type CityData } from './cities';
export { countryName } from './country-name';
export { distanceKm } from './distance';
export { defaultMonthSystem } from './month-system';
export { nearestCity } from './nearest-city';
export { findCity, searchCities } from './search-cities';
export type { City, PlaceName, Position } from './types';
export { layOutLocator, type LocatorLayout, type Point } from './locator-layout';
export { regionAround, type MapRegion } from './map-region';
export {
  directionsUrl,
  findTemples,
  prepareTempleSearch,
  type NearbyTemple,
  type Temple,
  type TempleGroup,
} from './temples';
