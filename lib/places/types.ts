/** A proper name. Most small towns have no Hindi form on record. */
export interface PlaceName {
  en: string;
  hi?: string;
}

/** Degrees, north and east positive. */
export interface Position {
  lat: number;
  lon: number;
}

export interface City extends Position {
  id: string;
  name: PlaceName;
  /** State or province. */
  region: PlaceName | null;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** IANA zone. */
  tz: string;
}
