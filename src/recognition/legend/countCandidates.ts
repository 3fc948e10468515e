import { minBy, sortBy, takeWhile } from 'es-toolkit';

import { getBoxHeight } from '../sampling/greyImage';
import type { CountCandidate, LegendWord } from './types';

const MIN_COUNT_PROBABILITY = 0.85;
/** Such as `12`, `(12)` and `×12`. */
const COUNT_PATTERN = /^\?*([1-9]\d*)\?*$/;
/** Such as `A1(12)`. */
const INLINE_COUNT_PATTERN = /^[^?]+\?+([1-9]\d*)\?*$/;
const CODE_PREFIX_PATTERN = /^[A-Z]+\d/;
/** In text heights. */
const MAX_DISTANCE_BELOW = 3;

function parseCount(word: LegendWord | undefined, pattern = COUNT_PATTERN): CountCandidate | null {
  const match = word && word.probability >= MIN_COUNT_PROBABILITY && pattern.exec(word.text);
  return match ? { count: Number(match[1]), word } : null;
}

/** Returns the numbers within `code`, directly after it, last before the next code, and below it. */
export function listCountCandidates(
  code: LegendWord,
  words: readonly LegendWord[],
  codeWords: ReadonlySet<LegendWord>,
): (CountCandidate | null)[] {
  const { left, top, right, bottom } = code.box;
  const middle = (top + bottom) / 2;
  const lineWords = words.filter(
    ({ box }) => box.top < middle && box.bottom > middle && box.left >= right,
  );
  const followingWords = takeWhile(
    sortBy(lineWords, [({ box }) => box.left]),
    (word) => !codeWords.has(word) && !CODE_PREFIX_PATTERN.test(word.text),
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
