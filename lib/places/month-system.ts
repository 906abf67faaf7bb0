import type { City } from './types';

/** Where almanacs end the month at the full moon: the north and centre of India, and Odisha. */
const PURNIMANTA_STATES = new Set([
  'Bihar',
  'Chandigarh',
  'Chhattisgarh',
  'Delhi',
  'Haryana',
  'Himachal Pradesh',
  'Jammu and Kashmir',
  'Jharkhand',
  'Ladakh',
  'Madhya Pradesh',
  'Odisha',
  'Punjab',
  'Rajasthan',
  'Uttar Pradesh',
  'Uttarakhand',
]);

/** How months are named until the user chooses. Nepal's almanacs follow those of north India. */
export function defaultMonthSystem({
  country,
  region,
}: Pick<City, 'country' | 'region'>): 'purnimanta' | 'amanta' {
  const north = country === 'NP' || (country === 'IN' && PURNIMANTA_STATES.has(region?.en ?? ''));
  return north ? 'purnimanta' : 'amanta';
}
