/** Connectionist temporal classification: scores a text without segmenting its characters. */

/** Indexed by class. `_` is the CTC blank, and `?` is any character that occurs in no bead code. */
export const ALPHABET = '_0123456789ABCDEFGHLMNPQRSTYZ-?';
const BLANK_CLASS = ALPHABET.indexOf('_');
export const OTHER_CLASS = ALPHABET.indexOf('?');

/** For each step along the text, the probability of each class. */
export type ClassProbabilities = Float32Array[];

export function applySoftmax(logits: Float32Array): ClassProbabilities {
  const steps: ClassProbabilities = [];
  for (let start = 0; start < logits.length; start += ALPHABET.length) {
    const stepLogits = logits.subarray(start, start + ALPHABET.length);
    const maxLogit = Math.max(...stepLogits);
    const weights = stepLogits.map((logit) => Math.exp(logit - maxLogit));
    const total = weights.reduce((sum, weight) => sum + weight);
    steps.push(weights.map((weight) => weight / total));
  }
  return steps;
}

/** Returns the classes of `text` with a blank before, between and after them. */
export function encodeStates(text: string): number[] {
  const states = [BLANK_CLASS];
  for (const character of text) {
    const classIndex = ALPHABET.indexOf(character);
    states.push(classIndex > 0 ? classIndex : OTHER_CLASS, BLANK_CLASS);
  }
  return states;
}

/** Advances by one step, in place, the probability that an alignment has reached each state. */
export function advanceAlignments(
  alignments: number[],
  states: readonly number[],
  probabilities: Float32Array,
): void {
  for (let state = states.length - 1; state >= 0; state--) {
    let total = alignments[state];
    if (state > 0) total += alignments[state - 1];
    if (state > 1 && states[state] !== states[state - 2]) total += alignments[state - 2];
    alignments[state] = total * probabilities[states[state]];
  }
}

export function createAlignments(states: readonly number[]): number[] {
  return states.map((_, state) => (state === 0 ? 1 : 0));
}

export function computeTextProbability(
  steps: ClassProbabilities,
  states: readonly number[],
): number {
  const alignments = createAlignments(states);
  for (const probabilities of steps) advanceAlignments(alignments, states, probabilities);
  return alignments[states.length - 1] + (alignments[states.length - 2] ?? 0);
}

/** Returns the probability that the strip holds no character that occurs in a code. */
export function computeNoTextProbability(steps: ClassProbabilities): number {
  return steps.reduce((product, step) => product * (step[BLANK_CLASS] + step[OTHER_CLASS]), 1);
}

/** Returns the text that the most likely class of each step spells. */
export function decodeBestPath(steps: ClassProbabilities): string {
  return steps
    .map((probabilities) => probabilities.indexOf(Math.max(...probabilities)))
    .filter((classIndex, step, path) => classIndex !== BLANK_CLASS && classIndex !== path[step - 1])
    .map((classIndex) => ALPHABET[classIndex])
    .join('');
}
