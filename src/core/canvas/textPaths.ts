import { sumBy } from 'es-toolkit';

import { CAP_HEIGHT, GLYPH_OUTLINES, UNITS_PER_EM } from '@/generated/glyphOutlines';

/** The distance between baselines, in ems. */
const LINE_HEIGHT = 1;

export function hasOutlines(text: string): boolean {
  return [...text].every((character) => character in GLYPH_OUTLINES);
}

/** Returns the width in ems. */
export function measureText(text: string): number {
  return sumBy([...text], (character) => GLYPH_OUTLINES[character].advance) / UNITS_PER_EM;
}

/**
 * Returns relative path data for `lines`, centred on the current point, so that one string can be
 * repeated after any number of `M` commands. Coordinates are integers, which keeps it short:
 * `fontSize` should be at least 100 units.
 */
export function buildTextPath(lines: readonly string[], fontSize: number): string {
  const unitScale = fontSize / UNITS_PER_EM;
  let currentPoint = [0, 0];
  let path = '';

  function appendContour(contour: number[][], origin: number[]): void {
    contour.forEach((segment, segmentIndex) => {
      const absolute = segment.map((value, index) =>
        Math.round(origin[index % 2] + value * unitScale),
      );
      const relative = absolute.map((value, index) => value - currentPoint[index % 2]);
      currentPoint = absolute.slice(-2);
      if (segmentIndex === 0) path += `m${relative.join(' ')}`;
      else if (relative.some(Boolean))
        path += `${segment.length > 2 ? 'q' : 'l'}${relative.join(' ')}`;
    });
  }

  lines.forEach((line, lineIndex) => {
    const lineOffset = (lineIndex - (lines.length - 1) / 2) * LINE_HEIGHT * fontSize;
    const baseline = lineOffset + (CAP_HEIGHT * unitScale) / 2;
    let x = (-measureText(line) * fontSize) / 2;
    for (const character of line) {
      const { advance, contours } = GLYPH_OUTLINES[character];
      for (const contour of contours) appendContour(contour, [x, baseline]);
      x += advance * unitScale;
    }
  });
  return path.replaceAll(' -', '-');
}
