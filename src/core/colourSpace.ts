/** sRGB channels, each from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];
/** CIELAB under illuminant D65. */
export type Lab = readonly [lightness: number, a: number, b: number];

const D65_WHITE_X = 0.95047;
const D65_WHITE_Z = 1.08883;
const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;
/** Black text has more contrast than white text on a fill above this lightness. */
const LIGHT_FILL_LIGHTNESS = 50;

/** Returns `#RRGGBB` for 3 or 6 hex digits with an optional `#`, otherwise null. */
export function normaliseHex(text: string): string | null {
  const digits = text.normalize('NFKC').trim().replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) return `#${digits.replace(/./g, '$&$&')}`;
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
}

export function convertHexToRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function convertRgbToHex(rgb: Rgb): string {
  const digits = rgb.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function lineariseChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function compressRatio(ratio: number): number {
  return ratio > CIE_EPSILON ? Math.cbrt(ratio) : (CIE_KAPPA * ratio + 16) / 116;
}

export function convertRgbToLab(rgb: Rgb): Lab {
  const red = lineariseChannel(rgb[0]);
  const green = lineariseChannel(rgb[1]);
  const blue = lineariseChannel(rgb[2]);
  const x = compressRatio((0.4124564 * red + 0.3575761 * green + 0.1804375 * blue) / D65_WHITE_X);
  const y = compressRatio(0.2126729 * red + 0.7151522 * green + 0.072175 * blue);
  const z = compressRatio((0.0193339 * red + 0.119192 * green + 0.9503041 * blue) / D65_WHITE_Z);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

export function convertHexToLab(hex: string): Lab {
  return convertRgbToLab(convertHexToRgb(hex));
}

export function computeChroma(lab: Lab): number {
  return Math.hypot(lab[1], lab[2]);
}

/** CIE76 colour difference. */
export function computeDeltaE(first: Lab, second: Lab): number {
  return Math.sqrt(
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2,
  );
}

export function isLightFill(lab: Lab): boolean {
  return lab[0] > LIGHT_FILL_LIGHTNESS;
}
