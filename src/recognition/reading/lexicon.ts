import { uniq } from 'es-toolkit';

import type { Catalogue } from '@/core/catalogue';
import { normaliseCode, type Colour } from '@/core/colour';

import { ALPHABET, computeTextProbability, encodeStates, type ClassProbabilities } from './ctc';

/** Every way in which a chart may print a code of one catalogue. */
export type Lexicon = { colour: Colour; text: string; states: number[] }[];

/** The probability of each plausible colour. The rest, up to 1, is that of texts that are no code. */
export type CodeProbabilities = Map<Colour, number>;

export const MIN_CODE_PROBABILITY = 1e-7;

function listSpellings(code: string, optionalPrefix: string): string[] {
  const unpadded = normaliseCode(code);
  const spellings = [unpadded, unpadded.replace(/^([A-Z]+)(\d)$/, '$10$2')];
  return uniq([...spellings, ...spellings.map((text) => text.slice(optionalPrefix.length))]);
}

export function createLexicon({ colours, optionalCodePrefix }: Catalogue): Lexicon {
  return colours.flatMap((colour) =>
    listSpellings(colour.code, optionalCodePrefix).map((text) => ({
      colour,
      text,
      states: encodeStates(text),
    })),
  );
}

export function scoreCodes(steps: ClassProbabilities, lexicon: Lexicon): CodeProbabilities {
  const classTotals = Array.from(ALPHABET, (_, classIndex) =>
    steps.reduce((total, probabilities) => total + probabilities[classIndex], 0),
  );
  const codes: CodeProbabilities = new Map();
  for (const { colour, states } of lexicon) {
    let upperBound = 1;
    for (let state = 1; state < states.length; state += 2) upperBound *= classTotals[states[state]];
    if (upperBound < MIN_CODE_PROBABILITY) continue;
    codes.set(colour, (codes.get(colour) ?? 0) + computeTextProbability(steps, states));
  }
  return codes;
}
