import { once } from 'es-toolkit';

import storedLayers from '@/generated/glyphNetwork.json';

import type { GreyImage, TextRegion } from '../sampling/greyImage';
import { applySoftmax, type ClassProbabilities } from './ctc';
import { computeActivations, type Layer } from './network';
import { extractTextStrip } from './textStrip';

/** The parameters are stored as strings, so that they are parsed on first use and not at start-up. */
const loadLayers = once((): Layer[] =>
  storedLayers.map(({ parameters, scale, ...shape }) => {
    const [biases, ...weights] = (JSON.parse(parameters) as number[][]).map(
      (row) => new Float32Array(row.map((value) => value * scale)),
    );
    return { ...shape, biases, weights };
  }),
);

export function readText(image: GreyImage, region: TextRegion): ClassProbabilities {
  const layers = loadLayers();
  return applySoftmax(computeActivations(layers, extractTextStrip(image, region))[layers.length]);
}
