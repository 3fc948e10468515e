import { maxBy, minBy, range, sortBy, takeWhile } from 'es-toolkit';

import { getBoxHeight } from '../sampling/greyImage';
import { summariseClusters } from '../summariseClusters';
import type { CellCluster } from '../types';
import type { LegendEntry, LegendWord } from './types';

const MIN_COUNT_PROBABILITY = 0.85;
/** Such as `12`, `(12)` and `×12`. */
const COUNT_PATTERN = /^\?*([1-9]\d*)\?*$/;
/** Such as `A1(12)`. */
const INLINE_COUNT_PATTERN = /^[^?]+\?+([1-9]\d*)\?*$/;
const CODE_PATTERN = /^[A-Z]+\d/;
/** In text heights. */
const MAX_DISTANCE_BELOW = 3;
/** The legend's numbers are counts if this share of them lies within the tolerance of the cells'. */
const MIN_AGREEING_SHARE = 0.5;
const COUNT_TOLERANCE = 0.1;

function parseCount(word: LegendWord | undefined, pattern = COUNT_PATTERN): number | null {
  const match = word && word.probability >= MIN_COUNT_PROBABILITY && pattern.exec(word.text);
  return match ? Number(match[1]) : null;
}

/** Returns the numbers within `code`, directly after it, last before the next code, and below it. */
export function listCountCandidates(
  code: LegendWord,
  words: readonly LegendWord[],
  codeWords: ReadonlySet<LegendWord>,
): (number | null)[] {
  const { left, top, right, bottom } = code.box;
  const middle = (top + bottom) / 2;
  const lineWords = words.filter(
    ({ box }) => box.top < middle && box.bottom > middle && box.left >= right,
  );
  const followingWords = takeWhile(
    sortBy(lineWords, [({ box }) => box.left]),
    (word) => !codeWords.has(word) && !CODE_PATTERN.test(word.text),
  );
  const maxTop = bottom + MAX_DISTANCE_BELOW * getBoxHeight(code.box);
  const wordBelow = minBy(
    words.filter(
      ({ box }) => box.top >= bottom && box.top <= maxTop && box.left < right && box.right > left,
    ),
    ({ box }) => box.top + box.left,
  );
  return [
    parseCount(code, INLINE_COUNT_PATTERN),
    parseCount(followingWords[0]),
    parseCount(followingWords[followingWords.length - 1]),
    parseCount(wordBelow),
  ];
}

/** Returns counts by colour id, from the candidate position that agrees best with `clusters`. */
export function selectLegendCounts(
  legend: readonly LegendEntry[],
  clusters: readonly CellCluster[],
): Record<string, number> {
  const cellCounts = new Map(
    summariseClusters(clusters, {}).map((row) => [row.colourId, row.count]),
  );
  const layouts = range(legend[0]?.countCandidates.length ?? 0).map((position) => {
    const counts = legend.flatMap(({ colour, countCandidates }) => {
      const count = countCandidates[position];
      return count === null ? [] : [[colour.id, count] as const];
    });
    const agreeingCount = counts.filter(
      ([id, count]) => Math.abs(count - (cellCounts.get(id) ?? 0)) <= COUNT_TOLERANCE * count,
    ).length;
    return { counts, agreeingCount };
  });
  const best = maxBy(layouts, (layout) => layout.agreeingCount);
  const isTrusted = best && best.agreeingCount >= MIN_AGREEING_SHARE * best.counts.length;
  return isTrusted ? Object.fromEntries(best.counts) : {};
}
