export interface Place {
  /** Degrees north, -90 to 90. */
  lat: number;
  /** Degrees east, -180 to 180. */
  lon: number;
  /** IANA zone name. */
  tz: string;
}
