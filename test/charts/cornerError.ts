import type { Corners } from '@/core/homography';

/** Returns the largest distance, in pixels, between corresponding corners. */
export function measureCornerError(actual: Corners, expected: Corners): number {
  const names = Object.keys(expected) as (keyof Corners)[];
  return Math.max(
    ...names.map((name) =>
      Math.hypot(actual[name].x - expected[name].x, actual[name].y - expected[name].y),
    ),
  );
}
