import type { Layer } from './network';

export interface StoredLayer extends Omit<Layer, 'weights' | 'biases'> {
  /** The value of one unit in `parameters`. */
  scale: number;
  /** JSON rows of integers, the biases first. As a string it costs no parsing at start-up. */
  parameters: string;
}

export function decodeLayer({ parameters, scale, ...shape }: StoredLayer): Layer {
  const [biases, ...weights] = (JSON.parse(parameters) as number[][]).map(
    (row) => new Float32Array(row.map((value) => value * scale)),
  );
  return { ...shape, biases, weights };
}
