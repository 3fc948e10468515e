import { encode, type ImageData } from 'fast-png';

import { decodePng } from '../decodePng';

function decodeTwoPixels(png: Omit<ImageData, 'width' | 'height'>) {
  return [...decodePng(encode({ width: 2, height: 1, ...png })).data];
}

test('keeps 8-bit RGBA samples', () => {
  const data = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8);

  expect(decodeTwoPixels({ data, channels: 4 })).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('makes RGB pixels opaque', () => {
  const data = Uint8Array.of(1, 2, 3, 4, 5, 6);

  expect(decodeTwoPixels({ data, channels: 3 })).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
});

test('reduces 16-bit samples to their high byte', () => {
  const data = Uint16Array.of(0x01ff, 0x0200, 0x0380, 0xffff, 0, 0x8000, 0xff00, 0x1234);

  expect(decodeTwoPixels({ data, channels: 4, depth: 16 })).toEqual([
    1, 2, 3, 255, 0, 128, 255, 18,
  ]);
});

test('expands greyscale with alpha', () => {
  const data = Uint8Array.of(10, 255, 20, 0);

  expect(decodeTwoPixels({ data, channels: 2 })).toEqual([10, 10, 10, 255, 20, 20, 20, 0]);
});

test('looks up indexed pixels in the palette', () => {
  const palette = [
    [1, 2, 3],
    [4, 5, 6],
  ];

  const samples = decodeTwoPixels({ data: Uint8Array.of(1, 0), channels: 1, palette });

  expect(samples).toEqual([4, 5, 6, 255, 1, 2, 3, 255]);
});
