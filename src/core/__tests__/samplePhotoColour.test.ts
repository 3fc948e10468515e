import { range } from 'es-toolkit';

import { samplePhotoColour } from '../samplePhotoColour';

const SIZE = 20;

/** Red on the left half and blue on the right. */
function createPixels() {
  const channels = range(SIZE * SIZE).flatMap((index) =>
    index % SIZE < SIZE / 2 ? [200, 0, 0, 255] : [0, 0, 200, 255],
  );
  return { width: SIZE, height: SIZE, data: Uint8Array.from(channels) };
}

test('ignores a specular highlight at the sampled point', () => {
  const pixels = createPixels();
  pixels.data.set([255, 255, 255], 4 * (10 * SIZE + 5));
  expect(samplePhotoColour(pixels, { x: 0.25, y: 0.5 })).toBe('#C80000');
});

test('stays inside the image at its corner', () => {
  expect(samplePhotoColour(createPixels(), { x: 1, y: 1 })).toBe('#0000C8');
});
