import { once } from 'es-toolkit';

import storedLayers from '@/generated/glyphNetwork.json';

import type { GreyImage, TextRegion } from '../sampling/greyImage';
import { applySoftmax, type ClassProbabilities } from './ctc';
import { computeActivations } from './network';
import { decodeLayer } from './storedLayer';
import { extractTextStrip } from './textStrip';

const loadLayers = once(() => storedLayers.map(decodeLayer));

export function readText(image: GreyImage, region: TextRegion): ClassProbabilities {
  const layers = loadLayers();
  return applySoftmax(computeActivations(layers, extractTextStrip(image, region))[layers.length]);
}
