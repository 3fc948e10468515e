import { createGreyImage, type GreyImage } from '../sampling/greyImage';

/** Takes the extreme of `sign` within `radius` along each row, and transposes the result. */
function filterRows({ width, height, data }: GreyImage, radius: number, sign: number): GreyImage {
  const output = createGreyImage(height, width);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < width; x++) {
      let extreme = row[x];
      for (let index = x > radius ? x - radius : 0; index <= x + radius && index < width; index++) {
        if ((row[index] - extreme) * sign > 0) extreme = row[index];
      }
      output.data[x * height + y] = extreme;
    }
  }
  return output;
}

/**
 * The morphological top-hat: keeps strokes of `polarity` up to twice `radius` wide, on a background
 * of 0. It removes a broad watermark, and the fill around outlined text.
 */
export function isolateStrokes(image: GreyImage, radius: number, polarity: number): GreyImage {
  const background = [-polarity, -polarity, polarity, polarity].reduce(
    (filtered, sign) => filterRows(filtered, radius, sign),
    image,
  );
  const strokes = createGreyImage(image.width, image.height);
  for (let index = 0; index < strokes.data.length; index++) {
    strokes.data[index] = image.data[index] - background.data[index];
  }
  return strokes;
}
