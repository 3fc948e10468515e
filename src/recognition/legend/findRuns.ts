/** The pixels of one row between a luma edge and the next edge, which has the opposite sign. */
export interface Run {
  start: number;
  end: number;
  /** 1 for a run that is lighter than both its sides, -1 for a darker one. */
  polarity: number;
  luma: number;
  /** Luma difference to the more similar side. */
  contrast: number;
}

interface Edge {
  position: number;
  sign: number;
  contrast: number;
  endLuma: number;
}

const MIN_GRADIENT = 5;
const MIN_EDGE_CONTRAST = 24;
/** Resampling and compression leave weak edges this close to a strong one. */
const RINGING_DISTANCE = 4;
const RINGING_CONTRAST_RATIO = 0.3;
export const MAX_RUN_LENGTH = 80;

function findEdges(row: ArrayLike<number>, left: number, right: number): Edge[] {
  const edges: Edge[] = [];
  for (let x = left + 1, luma = row[left]; x < right; x++) {
    const gradient = row[x] - luma;
    luma += gradient;
    if (gradient < MIN_GRADIENT && gradient > -MIN_GRADIENT) continue;
    const sign = gradient > 0 ? 1 : -1;
    let position = x;
    while (x + 1 < right && (row[x + 1] - row[x]) * sign >= MIN_GRADIENT) x++;
    luma = row[x];
    const contrast = (luma - row[position - 1]) * sign;
    if (contrast < MIN_EDGE_CONTRAST) continue;
    while ((luma - row[position]) * sign > contrast / 2) position++;
    edges.push({ position, sign, contrast, endLuma: luma });
  }
  return edges;
}

function isRinging(edge: Edge, neighbour: Edge | undefined): boolean {
  return (
    neighbour !== undefined &&
    edge.contrast < RINGING_CONTRAST_RATIO * neighbour.contrast &&
    Math.abs(edge.position - neighbour.position) <= RINGING_DISTANCE
  );
}

/** Finds where `row` crosses strokes. Edges need no threshold, which would differ for each swatch. */
export function findRuns(row: ArrayLike<number>, left: number, right: number): Run[] {
  const edges = findEdges(row, left, right).filter(
    (edge, index, all) => !isRinging(edge, all[index - 1]) && !isRinging(edge, all[index + 1]),
  );
  const runs: Run[] = [];
  for (let index = 1; index < edges.length; index++) {
    const first = edges[index - 1];
    const second = edges[index];
    if (first.sign === second.sign || second.position - first.position > MAX_RUN_LENGTH) continue;
    runs.push({
      start: first.position,
      end: second.position,
      polarity: first.sign,
      luma: first.endLuma,
      contrast: Math.min(first.contrast, second.contrast),
    });
  }
  return runs;
}
