/** A convolution along the text. Activations hold all channels of one step, then the next step. */
export interface Layer {
  inputChannelCount: number;
  kernelSize: number;
  stride: number;
  /** One row of output weights for each value in the kernel's window. */
  weights: Float32Array[];
  biases: Float32Array;
}

/** The threshold of the ReLU. Smaller inputs count as 0, which makes the activations sparser. */
export const MIN_ACTIVATION = 0.05;

/** Returns the input index at which the window of `step` starts. It is negative in the padding. */
export function getWindowStart(layer: Layer, step: number): number {
  const padding = (layer.kernelSize - layer.stride) >> 1;
  return (step * layer.stride - padding) * layer.inputChannelCount;
}

/** Takes four rows a pass, which spreads an interpreter's cost for the loop and the store. */
function addWeightedRows(sums: Float32Array, rows: Float32Array[], factors: number[]): void {
  const channelCount = sums.length;
  while (rows.length % 4 !== 0) {
    rows.push(rows[0]);
    factors.push(0);
  }
  for (let index = 0; index < rows.length; index += 4) {
    const row0 = rows[index];
    const row1 = rows[index + 1];
    const row2 = rows[index + 2];
    const row3 = rows[index + 3];
    const factor0 = factors[index];
    const factor1 = factors[index + 1];
    const factor2 = factors[index + 2];
    const factor3 = factors[index + 3];
    for (let channel = 0; channel < channelCount; channel++) {
      sums[channel] +=
        factor0 * row0[channel] +
        factor1 * row1[channel] +
        factor2 * row2[channel] +
        factor3 * row3[channel];
    }
  }
}

/** Skipping inputs below `MIN_ACTIVATION` applies the previous layer's ReLU and saves most work. */
function applyLayer(layer: Layer, input: Float32Array): Float32Array {
  const { weights, biases } = layer;
  const stepCount = Math.ceil(input.length / layer.inputChannelCount / layer.stride);
  const output = new Float32Array(stepCount * biases.length);
  for (let step = 0; step < stepCount; step++) {
    const start = getWindowStart(layer, step);
    const end = Math.min(input.length, start + weights.length);
    const rows: Float32Array[] = [];
    const factors: number[] = [];
    for (let index = Math.max(0, start); index < end; index++) {
      if (input[index] < MIN_ACTIVATION) continue;
      rows.push(weights[index - start]);
      factors.push(input[index]);
    }
    const sums = output.subarray(step * biases.length, (step + 1) * biases.length);
    sums.set(biases);
    addWeightedRows(sums, rows, factors);
  }
  return output;
}

/** Returns `strip`, then each layer's output before its ReLU. The last holds the class logits. */
export function computeActivations(layers: readonly Layer[], strip: Float32Array): Float32Array[] {
  const activations = [strip];
  layers.forEach((layer, index) => activations.push(applyLayer(layer, activations[index])));
  return activations;
}
