import { usesLakhGrouping } from '@/lib/currencies';
import type { Catalog } from '@/locales/catalogs';

const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns round, evenly spaced axis values, highest first. They include zero and span every value. */
export function calculateTicks(values: number[]): number[] {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const minStep = Math.max(1, (maxValue - minValue) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = (ROUND_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  const topIndex = Math.max(1, Math.ceil(maxValue / step));
  const bottomIndex = Math.floor(minValue / step);
  return Array.from({ length: topIndex - bottomIndex + 1 }, (_, index) => (topIndex - index) * step);
}

/** Shortens an axis value in the units that go with `currency`: 60k, 1.5L or 2M. */
export function abbreviateTick(
  value: number,
  currency: string,
  suffixes: Catalog['earnings']['abbreviations'],
): string {
  const units = usesLakhGrouping(currency)
    ? [
        { size: 1e7, suffix: suffixes.crore },
        { size: 1e5, suffix: suffixes.lakh },
      ]
    : [
        { size: 1e9, suffix: suffixes.billion },
        { size: 1e6, suffix: suffixes.million },
      ];
  const unit = [...units, { size: 1e3, suffix: suffixes.thousand }].find(({ size }) => Math.abs(value) >= size);
  return `${value < 0 ? '−' : ''}${Math.abs(value) / (unit?.size ?? 1)}${unit?.suffix ?? ''}`;
}
