import type { Place } from '@/lib/sky';

export const NEW_DELHI: Place = { lat: 28.6139, lon: 77.209, tz: 'Asia/Kolkata' };
export const ORINDA: Place = { lat: 37.86, lon: -122.18, tz: 'America/Los_Angeles' };
export const KIRUNA: Place = { lat: 67.86, lon: 20.23, tz: 'Europe/Stockholm' };
export const REYKJAVIK: Place = { lat: 64.1466, lon: -21.9426, tz: 'Atlantic/Reykjavik' };
