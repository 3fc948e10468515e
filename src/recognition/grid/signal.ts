/** Returns the running integral by the trapezoidal rule. */
export function integrateValues(values: Float64Array): Float64Array {
  let total = 0;
  return values.map((value) => (total += value) - value / 2);
}

/** Interpolates linearly. `position` must be below the last index. */
export function interpolateValue(values: Float64Array, position: number): number {
  const index = position | 0;
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}
