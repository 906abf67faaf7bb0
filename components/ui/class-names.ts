import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins classes; of two that set the same thing, the later wins. */
export function classNames(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
