import type { Corners } from '@/core/homography';

export interface ImageSize {
  width: number;
  height: number;
}

/** 8-bit RGBA pixels, row-major, with straight alpha. */
export interface RgbaImage extends ImageSize {
  /** Its `byteOffset` is a multiple of 4, as `getPackedPixels` needs. */
  data: Uint8Array;
}

export interface Grid {
  cols: number;
  rows: number;
  /** Outer corners of the cells in image pixels, without rulers. */
  corners: Corners;
}

/** Cells that look alike and were read as one colour. */
export interface CellCluster {
  /** Null when no code was read and no catalogue colour is near enough to the fill. */
  colourId: string | null;
  /** Probability, from 0 to 1, that `colourId` is right. */
  confidence: number;
  /** Other likely colours, the most likely first. */
  alternativeColourIds: string[];
  /** Row-major cell indices. The first is the clearest example of the cluster. */
  cellIndices: number[];
}

export type RecognitionWarning = 'tooSmallToRead' | 'otherBrand';

export interface RecognitionResult {
  /** A cell that is in no cluster is empty. Several clusters may have the same colour. */
  clusters: CellCluster[];
  /** Bead counts that the chart's legend prints legibly, by colour id. */
  legendCounts: Record<string, number>;
  warnings: RecognitionWarning[];
}
