import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { directionsUrl, findTemples, type NearbyTemple, type Position, type Temple } from '@/lib/places';
import { ports } from './runtime';
import { useCity } from './settings';

interface TempleState {
  temples: Temple[] | null;
  /** In a browser the list is a download of its own, which can fail. */
  loadFailed: boolean;
  /** Where the device was found. It is never stored, and lapses when the user picks another city. */
  found: { position: Position; cityId: string } | null;
  locating: 'idle' | 'busy' | 'failed';
}

const useTempleState = create<TempleState>(() => ({
  temples: null,
  loadFailed: false,
  found: null,
  locating: 'idle',
}));

export async function loadTemples(): Promise<void> {
  useTempleState.setState({ loadFailed: false });
  try {
    const list = await import('@/content/temples.json');
    useTempleState.setState({ temples: list.default as Temple[] });
  } catch {
    useTempleState.setState({ loadFailed: true });
  }
}

export interface Whereabouts {
  /** The device's position once it is asked for, and the city's until then. */
  position: Position;
  located: boolean;
  locating: TempleState['locating'];
  locate(): Promise<void>;
}

export function useWhereabouts(): Whereabouts {
  const city = useCity();
  const { found, locating } = useTempleState();
  const located = found?.cityId === city.id;
  return {
    position: located ? found.position : city,
    located,
    locating,
    async locate() {
      useTempleState.setState({ locating: 'busy' });
      const position = await ports().locator.locate();
      useTempleState.setState(
        position ? { found: { position, cityId: city.id }, locating: 'idle' } : { locating: 'failed' },
      );
    },
  };
}

/** The temples that match `typed`, or null until the list has loaded. */
export function useTemples(
  from: Position,
  typed: string,
): { temples: NearbyTemple[] | null; loadFailed: boolean } {
  const { temples, loadFailed } = useTempleState();
  useEffect(() => void loadTemples(), []);
  return {
    temples: useMemo(() => temples && findTemples(temples, from, typed), [temples, from, typed]),
    loadFailed,
  };
}

/** Android crashes on mounting a Google map that has no key. */
export function hasMapKey(): boolean {
  return ports().device.hasMapKey;
}

/** Hands the temple to the system's maps app. Resolves to false when nothing could open the link. */
export function openDirections(temple: Temple): Promise<boolean> {
  const { device } = ports();
  return device.openUrl(directionsUrl(temple, device.platform === 'ios' ? 'apple' : 'google')).then(
    () => true,
    () => false,
  );
}
