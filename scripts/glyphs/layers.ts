import { ALPHABET } from '@/recognition/reading/ctc';
import type { Layer } from '@/recognition/reading/network';
import { STRIP_HEIGHT } from '@/recognition/reading/textStrip';

const LAYER_SHAPES = [
  { kernelSize: 5, stride: 3, channelCount: 80 },
  { kernelSize: 3, stride: 1, channelCount: 96 },
  { kernelSize: 3, stride: 1, channelCount: 96 },
  { kernelSize: 3, stride: 1, channelCount: ALPHABET.length },
];

/** `initialiseWeight` receives the number of inputs of the weight's output channel. */
export function createLayers(initialiseWeight: (fanIn: number) => number = () => 0): Layer[] {
  return LAYER_SHAPES.map(({ kernelSize, stride, channelCount }, index) => {
    const inputChannelCount = LAYER_SHAPES[index - 1]?.channelCount ?? STRIP_HEIGHT;
    const fanIn = kernelSize * inputChannelCount;
    const weights = Array.from({ length: fanIn }, () =>
      Float32Array.from({ length: channelCount }, () => initialiseWeight(fanIn)),
    );
    const biases = new Float32Array(channelCount);
    return { inputChannelCount, kernelSize, stride, weights, biases };
  });
}

export function listParameterRows(layers: Layer[]): Float32Array[] {
  return layers.flatMap((layer) => [...layer.weights, layer.biases]);
}
