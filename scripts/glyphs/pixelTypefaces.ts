import { createGlyph, type Glyph, type Typeface } from './glyph';

/**
 * Bitmap alphabets like those that pixel-art tools print. A form lists its rows from the top, each a
 * base-32 digit whose bits are the pixels. Spaces separate the alternative forms of a character.
 */
const FIVE_ROW_FORMS: Record<string, string> = {
  0: '75557 25552 69996',
  1: '26227 62227 13111 26222',
  2: '71747 61247 61747 e168f',
  3: '71717 61216 71317 e161e',
  4: '55711 13571 99f11',
  5: '74717 74616 74716 f8e1e',
  6: '74757 34757 34652 68e96',
  7: '71111 71222 71122 71244 f1244',
  8: '75757 25252 69696',
  9: '75717 75716 25316 75711 69716',
  A: '25755 75755 69f99',
  B: '65656 75657 e9e9e',
  C: '34443 74447 78887',
  D: '65556 e999e',
  E: '74647 74747 f8e8f',
  F: '74644 74744 f8e88',
  G: '34553 74557 34557 78b97',
  H: '55755 99f99',
  L: '44447',
  M: '57755 57555 hrlhh',
  N: '65555 57775 9db99',
  P: '65644 75744 e9e88',
  Q: '25563 75571 25573',
  R: '65655 75655 e9ea9',
  S: '34216 34716 7861e',
  T: '72222 v4444',
  Y: '55222 55722 ha444',
  Z: '71247 f168f',
  '-': '00700',
};

const SEVEN_ROW_FORMS: Record<string, string> = {
  0: 'ehjlphe ehhhhhe',
  1: '2622227 4ck444v',
  2: 'eh1248v eh168gv',
  3: 'v2421he eh161he u11e11u',
  4: '26aiv22',
  5: 'vgu11he vggu11u',
  6: '68guhhe egguhhe',
  7: 'v124888 v122444',
  8: 'ehhehhe',
  9: 'ehhf12c ehhf11e',
  A: 'ehhvhhh 4ahhvhh',
  B: 'uhhuhhu',
  C: 'ehggghe fgggggf',
  D: 'uhhhhhu sihhhis',
  E: 'vgguggv',
  F: 'vgguggg',
  G: 'ehgnhhf ehgjhhe',
  H: 'hhhvhhh',
  L: 'ggggggv',
  M: 'hrllhhh hrlhhhh',
  N: 'hhpljhh',
  P: 'uhhuggg',
  Q: 'ehhhlid',
  R: 'uhhukih',
  S: 'fgge11u ehge1he',
  T: 'v444444',
  Y: 'hha4444',
  Z: 'v1248gv',
  '-': '000v000',
};

function parseForm(form: string): Glyph {
  const rows = [...form].map((digit) => parseInt(digit, 32).toString(2));
  const width = Math.max(...rows.map((row) => row.length));
  const height = rows.length;
  const data = Float32Array.from(rows.map((row) => row.padStart(width, '0')).join(''), Number);
  const metrics = { resolution: height, left: 0, top: 0, advance: (width + 1) / height };
  return createGlyph({ width, height, data }, metrics);
}

export const PIXEL_FAMILY: Typeface[] = [FIVE_ROW_FORMS, SEVEN_ROW_FORMS].map(
  (alphabet) =>
    new Map(
      Object.entries(alphabet).map(([character, forms]) => [
        character,
        forms.split(' ').map(parseForm),
      ]),
    ),
);
