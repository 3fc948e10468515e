import { ALPHABET, type ClassProbabilities } from '@/recognition/reading/ctc';

/** Builds the network's output from each step's probabilities by character. */
export function createSteps(steps: Record<string, number>[]): ClassProbabilities {
  return steps.map((step) => Float32Array.from(ALPHABET, (character) => step[character] ?? 0));
}
