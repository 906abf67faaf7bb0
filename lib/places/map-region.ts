import type { Position } from './types';

/** A map's centre, and the degrees that it spans. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About 5 km, so that a single pin still shows its streets. */
const SMALLEST_SPAN = 0.05;
const MARGIN = 1.25;

/** The region centred on `centre` that holds every one of `positions`, the short way round the Earth. */
export function regionAround(centre: Position, positions: readonly Position[]): MapRegion {
  const span = (offsets: number[]): number => Math.max(SMALLEST_SPAN, 2 * MARGIN * Math.max(0, ...offsets));
  const north = positions.map(({ lat }) => Math.abs(lat - centre.lat));
  const east = positions.map(({ lon }) => Math.abs(((lon - centre.lon + 540) % 360) - 180));
  return {
    latitude: centre.lat,
    longitude: centre.lon,
    // Native maps reject a region that runs past a pole or round the world.
    latitudeDelta: Math.min(span(north), 2 * (90 - Math.abs(centre.lat))),
    longitudeDelta: Math.min(span(east), 359),
  };
}
