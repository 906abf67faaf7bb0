import data from '@/content/cities/cities.json';
import { cityAt, decodeCities } from '../cities';
import type { City } from '../types';

export const cities = decodeCities(data);

/** The most populous first. */
export const everyCity: City[] = Array.from({ length: cities.count }, (_, row) => cityAt(cities, row));
