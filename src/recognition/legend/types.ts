import type { Colour } from '@/core/colour';
import type { Lab } from '@/core/colourSpace';

import type { ClassProbabilities } from '../reading/ctc';
import type { CodeProbabilities } from '../reading/lexicon';
import type { Box } from '../sampling/greyImage';

export interface LegendWord {
  box: Box;
  /** `?` stands for each character that occurs in no code, such as a bracket or `×`. */
  text: string;
  probability: number;
  steps: ClassProbabilities;
  codes: CodeProbabilities;
}

export interface CountCandidate {
  count: number;
  /** The word whose last number is `count`. */
  word: LegendWord;
}

export interface LegendEntry {
  colour: Colour;
  /** The colour of the entry's swatch. */
  fill: Lab;
  /** The legible number at each position where legends print the count, otherwise null. */
  countCandidates: (CountCandidate | null)[];
}
