import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { generateChart } from '@test/charts/generateChart';

import { recognizeFile } from '../recognizeFile';

test('finds the grid and the codes of an uncropped chart', async () => {
  const { encoded, labels } = await generateChart(1, {
    cols: 16,
    rows: 14,
    colourCount: 6,
    beadShape: 'square',
    showCodes: true,
    fullCoverage: true,
  });
  const result = await recognizeFile(encoded, DEFAULT_CATALOGUE);
  expect(result).toMatchObject({ cols: 16, rows: 14, cells: labels.cells });
});

test('rejects a file that is not an image', async () => {
  await expect(recognizeFile(Buffer.from('A1,100'), DEFAULT_CATALOGUE)).rejects.toThrow(
    'unsupported image format',
  );
});
