import type { NearbyTemple, Position } from '@/lib/places';

/** What the native map and the drawn locator both take. */
export interface MapProps {
  user: Position;
  /** In the order of the list. */
  temples: NearbyTemple[];
  height: number;
  onSelect: (temple: NearbyTemple) => void;
}
