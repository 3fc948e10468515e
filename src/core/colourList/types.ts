import type { Colour } from '../colour';
import type { Amount } from '../packaging';

export type AmountProblemCause =
  'missingCount' | 'invalidCount' | 'negativeCount' | 'fractionalCount' | 'ambiguousCount';

export interface Problem {
  cause:
    | AmountProblemCause
    | 'countTooLarge'
    | 'missingColour'
    | 'unknownColour'
    | 'invalidCustomColour'
    | 'extraCells'
    | 'unbalancedQuote';
  /** The part of the line that has the problem. */
  value: string;
}

interface LineSource {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
}

export type LineProblem = LineSource & Problem;
export type RowResult = { colour: Colour; amount: Amount } | Problem;
export type ParsedRow = LineSource & RowResult;

/** Why none of a list was read. */
export type Refusal = 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'duplicateColumn' | 'unknownUnit';

export interface ColourCount {
  colour: Colour;
  count: number;
}

export interface ColourList {
  /** One for each colour, in order of first appearance. */
  entries: ColourCount[];
  /** The custom colours among `entries` that the list itself defines. */
  newColours: Colour[];
  problems: LineProblem[];
  refusal: Refusal | null;
}

export function isProblem<Result extends object>(
  result: Result,
): result is Extract<Result, Problem> {
  return 'cause' in result;
}
