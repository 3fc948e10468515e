import { computeChroma, type Lab } from '@/core/colourSpace';

export interface Fill {
  lab: Lab;
  luma: number;
}

const MIN_PAGE_LIGHTNESS = 86;
const MAX_PAGE_CHROMA = 5;

export function hasPageColour({ fill: { lab } }: { fill: Fill }): boolean {
  return lab[0] > MIN_PAGE_LIGHTNESS && computeChroma(lab) < MAX_PAGE_CHROMA;
}
