import { clamp } from 'es-toolkit';

import type { Point } from '@/core/homography';

import type { Frame } from './cellFrames';
import { accumulateFrame, createGreyImage, type Box, type GreyImage } from './greyImage';

export interface Ink {
  /** A small bitmap of the text with zero mean. Its norm is near 1 for text and 0 for a flat cell. */
  shape: Float32Array;
  /** Standard deviation of luma in the text window. */
  contrast: number;
}

/** In smaller cells, interpolation would show the neighbouring cells as ink. */
const MIN_INK_PITCH = 4;
/** How far a blurred grid line extends into a cell, in pixels. */
const GRID_LINE_REACH = 1.7;
/** In shares of a cell. */
const MAX_MARGIN = 0.27;
const MAX_PADDED_HEIGHT = 0.7;
const PADDED_HEIGHT_RATIO = 1.3;
const MAX_SHAPE_WIDTH = 16;
const MAX_SHAPE_HEIGHT = 7;
/** Ink of a lower contrast is noise or a background pattern. */
export const MIN_INK_CONTRAST = 6;

/** Sums blocks of 2 × 2 samples, which makes the shape tolerate subpixel shifts of the text. */
function describeInk({ width, height, data }: GreyImage): Ink {
  const shape = new Float32Array((width - 1) * (height - 1));
  const length = shape.length;
  let sum = 0;
  let squareSum = 0;
  for (let y = 1, index = 0; y < height; y++) {
    let offset = y * width;
    let previousPair = data[offset] + data[offset - width];
    for (const end = offset++ + width; offset < end; offset++) {
      const pair = data[offset] + data[offset - width];
      const value = (previousPair + pair) / 4;
      previousPair = pair;
      shape[index++] = value;
      sum += value;
      squareSum += value * value;
    }
  }
  const mean = sum / length;
  const variance = Math.max(0, squareSum / length - mean * mean);
  const scale = 1 / Math.sqrt(length * (variance + (2 * MIN_INK_CONTRAST) ** 2));
  for (let index = 0; index < length; index++) shape[index] = (shape[index] - mean) * scale;
  return { shape, contrast: Math.sqrt(variance) };
}

/** Tests whether the luma is constant at `pointCount` points along `axis` through `centre`. */
function isFlatLine(
  { width, data }: GreyImage,
  centre: Point,
  axis: Point,
  pointCount: number,
): boolean {
  const centreLuma = data[(centre.y | 0) * width + (centre.x | 0)];
  for (let index = 0; index < pointCount; index++) {
    const offset = (index + 0.5) / pointCount - 0.5;
    const x = centre.x + offset * axis.x;
    const y = centre.y + offset * axis.y;
    if (data[(y | 0) * width + (x | 0)] !== centreLuma) return false;
  }
  return true;
}

/** Returns a function that measures the ink within `textWindow` of a cell. */
export function createInkSampler(
  luma: GreyImage,
  textWindow: Box,
  pitch: number,
): (cell: Frame) => Ink {
  const margin = Math.min(MAX_MARGIN, GRID_LINE_REACH / pitch);
  const { top, bottom } = textWindow;
  const left = Math.max(textWindow.left, margin);
  const right = Math.min(textWindow.right, 1 - margin);
  const shapeWidth = clamp(Math.round((right - left) * pitch), 4, MAX_SHAPE_WIDTH);
  const shapeHeight = clamp(Math.round((bottom - top) * pitch) + 1, 4, MAX_SHAPE_HEIGHT);
  const samples = createGreyImage(shapeWidth + 1, shapeHeight + 1);
  const u = (left + right - 1) / 2;
  const v = (top + bottom - 1) / 2;
  const width = right - left;
  // Includes some fill above and below, so that text blurred into a bar still has contrast.
  const height = Math.min(PADDED_HEIGHT_RATIO * (bottom - top), MAX_PADDED_HEIGHT, 1 - 2 * margin);
  const flatInk = describeInk(samples);
  if (pitch < MIN_INK_PITCH) return () => flatInk;
  const pixelWidth = Math.ceil(width * pitch);
  const pixelHeight = Math.ceil(height * pitch);
  return ({ centre, xAxis, yAxis }) => {
    const frame = {
      centre: { x: centre.x + u * xAxis.x + v * yAxis.x, y: centre.y + u * xAxis.y + v * yAxis.y },
      xAxis: { x: width * xAxis.x, y: width * xAxis.y },
      yAxis: { x: height * yAxis.x, y: height * yAxis.y },
    };
    // Every code and symbol crosses one of the middle lines, which are much cheaper to test.
    const isFlat =
      isFlatLine(luma, frame.centre, frame.xAxis, pixelWidth) &&
      isFlatLine(luma, frame.centre, frame.yAxis, pixelHeight);
    if (isFlat) return flatInk;
    samples.data.fill(0);
    accumulateFrame(luma, frame, samples);
    return describeInk(samples);
  };
}

export function hasInk({ ink }: { ink: Ink }): boolean {
  return ink.contrast > MIN_INK_CONTRAST;
}

/** Returns the squared distance of two shapes, or any value above `limit` once it exceeds that. */
export function computeInkDistance(first: Ink, second: Ink, limit = Infinity): number {
  const firstShape = first.shape;
  const secondShape = second.shape;
  let total = 0;
  for (let index = firstShape.length - 1; index >= 0 && total <= limit; index--) {
    const difference = firstShape[index] - secondShape[index];
    total += difference * difference;
  }
  return total;
}
