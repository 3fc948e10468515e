import { computeInkDistance } from '../sampling/sampleInk';
import type { Appearance, CellGroup } from './cellGroup';
import type { Tolerance } from './tolerance';

/** No other group is searched for once one is this close. */
const CERTAIN_DISTANCE = 0.1;

/** Returns 1 at the tolerance, and any value above `limit` once the distance exceeds that. */
function computeDistance(
  first: Appearance,
  second: Appearance,
  tolerance: Tolerance,
  limit: number,
): number {
  const firstLab = first.fill.lab;
  const secondLab = second.fill.lab;
  const lightness = (firstLab[0] - secondLab[0]) / tolerance.lightness;
  if (lightness * lightness > limit) return Infinity;
  const a = (firstLab[1] - secondLab[1]) / tolerance.chroma;
  const b = (firstLab[2] - secondLab[2]) / tolerance.chroma;
  const fillDistance = lightness * lightness + a * a + b * b;
  if (fillDistance > limit || tolerance.ink === Infinity) return fillDistance;
  const inkLimit = (limit - fillDistance) * tolerance.ink;
  return fillDistance + computeInkDistance(first.ink, second.ink, inkLimit) / tolerance.ink;
}

/** Keeps groups in buckets by lightness, so that a search visits only those of a similar fill. */
export class GroupIndex {
  private readonly buckets = new Map<number, CellGroup[]>();
  /** Tried first, because consecutive cells mostly match and a close match shortens the search. */
  private lastGroup: CellGroup | undefined;

  constructor(
    groups: readonly CellGroup[],
    private readonly tolerance: Tolerance,
  ) {
    for (const group of groups) this.addGroup(group);
  }

  addGroup(group: CellGroup): void {
    const key = Math.floor(group.fill.lab[0] / this.tolerance.lightness);
    this.buckets.set(key, [...(this.buckets.get(key) ?? []), group]);
    this.lastGroup = group;
  }

  /** `group` is undefined if none is nearer than `maxDistance`. */
  findNearest(cell: Appearance, maxDistance: number): { group?: CellGroup; distance: number } {
    const { buckets, lastGroup, tolerance } = this;
    const lastDistance = lastGroup
      ? computeDistance(cell, lastGroup, tolerance, maxDistance)
      : Infinity;
    let group = lastDistance < maxDistance ? lastGroup : undefined;
    let distance = Math.min(lastDistance, maxDistance);
    const position = cell.fill.lab[0] / tolerance.lightness;
    const radius = Math.sqrt(distance);
    for (let key = Math.floor(position - radius); key <= position + radius; key++) {
      const bucket = buckets.get(key) ?? [];
      for (let index = 0; index < bucket.length && distance > CERTAIN_DISTANCE; index++) {
        if (bucket[index] === lastGroup) continue;
        const candidateDistance = computeDistance(cell, bucket[index], tolerance, distance);
        if (candidateDistance >= distance) continue;
        group = bucket[index];
        distance = candidateDistance;
      }
    }
    this.lastGroup = group;
    return { group, distance };
  }
}
