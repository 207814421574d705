import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins conditional class names; a later Tailwind class overrides an earlier one of the same kind. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues));
}
