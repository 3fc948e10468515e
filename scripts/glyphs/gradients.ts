import {
  advanceAlignments,
  ALPHABET,
  applySoftmax,
  computeTextProbability,
  createAlignments,
  encodeStates,
  type ClassProbabilities,
} from '@/recognition/reading/ctc';
import {
  computeActivations,
  getWindowStart,
  MIN_ACTIVATION,
  type Layer,
} from '@/recognition/reading/network';

import type { TrainingSample } from './trainingSample';

/** A sample read with a higher probability has a negligible gradient. */
const LEARNED_PROBABILITY = 0.995;
const MIN_PROBABILITY = 1e-200;
const MAX_STEP_DISTANCE = 1.1;
/** L1 penalty on activations. Inactive channels are skipped, so a sparse network is a fast one. */
const ACTIVATION_PENALTY = 0.0005;

/**
 * Allows each character only near its true position. Unconstrained, the network learns to emit the
 * first character at the first step, from which it sees only a part of it.
 */
function maskDistantCharacters(
  steps: ClassProbabilities,
  states: number[],
  characterSteps: number[],
): ClassProbabilities {
  return steps.map((probabilities, step) => {
    const masked = new Float32Array(probabilities.length);
    states.forEach((classIndex, state) => {
      const isBlank = state % 2 === 0;
      if (isBlank || Math.abs(step + 0.5 - characterSteps[state >> 1]) <= MAX_STEP_DISTANCE) {
        masked[classIndex] = probabilities[classIndex];
      }
    });
    return masked;
  });
}

function computeAlignmentTable(steps: ClassProbabilities, states: number[]): number[][] {
  const alignments = createAlignments(states);
  return steps.map((probabilities) => {
    advanceAlignments(alignments, states, probabilities);
    return [...alignments];
  });
}

/** Returns the gradient of the CTC loss with respect to the logits. */
function computeLogitGradient(
  steps: ClassProbabilities,
  maskedSteps: ClassProbabilities,
  states: number[],
  textProbability: number,
): Float32Array {
  const forward = computeAlignmentTable(maskedSteps, states);
  const backward = computeAlignmentTable(maskedSteps.toReversed(), states.toReversed()).reverse();
  const gradient = new Float32Array(steps.length * ALPHABET.length);
  steps.forEach((probabilities, step) => {
    gradient.set(probabilities, step * ALPHABET.length);
    states.forEach((classIndex, state) => {
      const joint = forward[step][state] * backward[step][states.length - 1 - state];
      if (joint === 0) return;
      const occupancy = joint / probabilities[classIndex] / textProbability;
      gradient[step * ALPHABET.length + classIndex] -= occupancy;
    });
  });
  return gradient;
}

/** Adds the parameter gradients to `layerGradient` and returns the gradient of `input`. */
function backpropagateLayer(
  layer: Layer,
  layerGradient: Layer,
  input: Float32Array,
  outputGradient: Float32Array,
): Float32Array {
  const inputGradient = new Float32Array(input.length);
  const channelCount = layer.biases.length;
  const activeChannels = new Int32Array(channelCount);
  const activeGradients = new Float32Array(channelCount);
  for (let step = 0; step * channelCount < outputGradient.length; step++) {
    let activeCount = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      const gradient = outputGradient[step * channelCount + channel];
      if (gradient === 0) continue;
      layerGradient.biases[channel] += gradient;
      activeChannels[activeCount] = channel;
      activeGradients[activeCount++] = gradient;
    }
    const start = getWindowStart(layer, step);
    const end = Math.min(input.length, start + layer.weights.length);
    for (let index = Math.max(0, start); index < end; index++) {
      const value = input[index];
      if (value < MIN_ACTIVATION) continue;
      const weights = layer.weights[index - start];
      const weightGradients = layerGradient.weights[index - start];
      let sum = ACTIVATION_PENALTY;
      for (let activeIndex = 0; activeIndex < activeCount; activeIndex++) {
        const channel = activeChannels[activeIndex];
        const gradient = activeGradients[activeIndex];
        sum += weights[channel] * gradient;
        weightGradients[channel] += value * gradient;
      }
      inputGradient[index] += sum;
    }
  }
  return inputGradient;
}

/** Adds the gradient of the loss of `sample` to `gradients` and returns the loss. */
export function accumulateGradients(
  layers: Layer[],
  gradients: Layer[],
  sample: TrainingSample,
): number {
  const activations = computeActivations(layers, sample.strip);
  const steps = applySoftmax(activations[layers.length]);
  const states = encodeStates(sample.text);
  const characterSteps = sample.columns.map((column) => column / layers[0].stride);
  const maskedSteps = maskDistantCharacters(steps, states, characterSteps);
  const probability = computeTextProbability(maskedSteps, states);
  // The characters are too close together for any alignment.
  if (probability < MIN_PROBABILITY) return 0;
  if (probability < LEARNED_PROBABILITY) {
    layers.reduceRight(
      (outputGradient, layer, index) =>
        backpropagateLayer(layer, gradients[index], activations[index], outputGradient),
      computeLogitGradient(steps, maskedSteps, states, probability),
    );
  }
  return -Math.log(probability);
}
