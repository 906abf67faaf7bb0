import { router } from 'expo-router';
import type { LocalEclipse } from '@/lib/eclipses';
import type { FestivalOccurrence } from '@/lib/festivals';

export function openFestival({ festivalId, date }: FestivalOccurrence): void {
  router.push(`/festival/${festivalId}?date=${date}`);
}

export function openEclipse({ eclipse }: LocalEclipse): void {
  router.push(`/eclipse/${eclipse.id}`);
}
