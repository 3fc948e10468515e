import { computeLegibleSize } from '../decodeChart';

const createSquare = (side: number) => ({ width: side, height: side });

test('a chart with legible cells is not decoded again', () => {
  expect(computeLegibleSize(createSquare(6000), createSquare(2000), 20)).toBeNull();
});

test('a dense chart is decoded again at 14 pixels a cell', () => {
  expect(computeLegibleSize(createSquare(6000), createSquare(2000), 7)).toEqual(createSquare(4000));
});

test('an image is never enlarged beyond its own size', () => {
  expect(computeLegibleSize(createSquare(1000), createSquare(1000), 5)).toBeNull();
});

test('the second decoding stays within 20 megapixels', () => {
  expect(computeLegibleSize(createSquare(9000), createSquare(2000), 4)).toEqual(createSquare(4472));
});
