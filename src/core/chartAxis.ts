import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Round whole numbers from 0 to at least `maxValue`, in at most four equal steps. */
export function computeAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return range(intervalCount + 1).map((index) => index * step);
}
