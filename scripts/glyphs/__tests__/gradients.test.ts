import { range } from 'es-toolkit';

import { applySoftmax, decodeBestPath } from '@/recognition/reading/ctc';
import { computeActivations } from '@/recognition/reading/network';
import { createRandom } from '@test/charts/random';

import { accumulateGradients } from '../gradients';
import { createLayers } from '../layers';
import { createOptimiser } from '../optimiser';
import { PIXEL_FAMILY } from '../pixelTypefaces';
import { createTrainingSample } from '../trainingSample';

test('gradient descent teaches a random network to read one sample', () => {
  const random = createRandom(1);
  const sample = createTrainingSample([PIXEL_FAMILY], random);
  const layers = createLayers((fanIn) => random.nextFloat(-1, 1) / Math.sqrt(fanIn));
  const gradients = createLayers();
  const applyUpdate = createOptimiser(layers, gradients);
  const losses = range(60).map(() => {
    const loss = accumulateGradients(layers, gradients, sample);
    applyUpdate(0.001);
    return loss;
  });
  const logits = computeActivations(layers, sample.strip)[layers.length];
  expect(losses[59]).toBeLessThan(losses[0] / 100);
  expect(decodeBestPath(applySoftmax(logits))).toBe(sample.text);
});
