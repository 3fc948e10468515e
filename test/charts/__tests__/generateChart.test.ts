import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { convertRgbToHex } from '@/core/colourSpace';
import { computeHomography, projectPoint } from '@/core/homography';
import { PLAIN_CHART_OPTIONS } from '../chartOptions';
import { generateChart } from '../generateChart';

const SIZE = { cols: 12, rows: 10 };

test('a seed determines the encoded image', async () => {
  const [first, repeated, other] = await Promise.all(
    [1, 1, 2].map((seed) => generateChart(seed, SIZE)),
  );

  expect(first.encoded.equals(repeated.encoded)).toBe(true);
  expect(first.encoded.equals(other.encoded)).toBe(false);
});

test('each labelled cell has its colour at its position in a scaled screenshot', async () => {
  const options = { ...PLAIN_CHART_OPTIONS, ...SIZE, title: true, screenshot: true, scale: 0.8 };
  const { image, labels } = await generateChart(3, options);
  const homography = computeHomography(labels.grid.corners);

  const fills = labels.cells.map((_, cellIndex) => {
    const u = ((cellIndex % SIZE.cols) + 0.5) / SIZE.cols;
    const v = (Math.floor(cellIndex / SIZE.cols) + 0.5) / SIZE.rows;
    const { x, y } = projectPoint(homography, u, v);
    const offset = 4 * (Math.floor(y) * image.width + Math.floor(x));
    return convertRgbToHex([image.data[offset], image.data[offset + 1], image.data[offset + 2]]);
  });

  expect(fills).toEqual(
    labels.cells.map((code) => DEFAULT_CATALOGUE.coloursByCode.get(code ?? '')?.hex),
  );
});
