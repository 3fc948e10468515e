import type { Layer } from '@/recognition/reading/network';

import { createLayers, listParameterRows } from './layers';

const WEIGHT_DECAY = 0.03;
const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.995;
const ADAM_EPSILON = 1e-6;

/** Returns a function that applies one AdamW update to `layers` and clears `gradients`. */
export function createOptimiser(
  layers: Layer[],
  gradients: Layer[],
): (learningRate: number) => void {
  const parameterRows = listParameterRows(layers);
  const gradientRows = listParameterRows(gradients);
  const firstMomentRows = listParameterRows(createLayers());
  const secondMomentRows = listParameterRows(createLayers());
  return (learningRate) =>
    parameterRows.forEach((parameters, row) => {
      const firstMoments = firstMomentRows[row];
      const secondMoments = secondMomentRows[row];
      for (let index = 0; index < parameters.length; index++) {
        const gradient = gradientRows[row][index];
        firstMoments[index] += (1 - FIRST_MOMENT_DECAY) * (gradient - firstMoments[index]);
        secondMoments[index] +=
          (1 - SECOND_MOMENT_DECAY) * (gradient * gradient - secondMoments[index]);
        const direction = firstMoments[index] / (Math.sqrt(secondMoments[index]) + ADAM_EPSILON);
        parameters[index] -= learningRate * (direction + WEIGHT_DECAY * parameters[index]);
      }
      gradientRows[row].fill(0);
    });
}
