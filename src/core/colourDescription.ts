import type { Colour } from './colour';
import { computeChroma, convertHexToRgb } from './colourSpace';

/** Each name applies below its HSL hue angle. `lightness` is the L* of its plain shade. */
const HUES = [
  { name: 'red', maxAngle: 12, lightness: 50 },
  { name: 'orange', maxAngle: 40, lightness: 70 },
  { name: 'yellow', maxAngle: 66, lightness: 86 },
  { name: 'lime', maxAngle: 95, lightness: 80 },
  { name: 'green', maxAngle: 160, lightness: 62 },
  { name: 'teal', maxAngle: 188, lightness: 64 },
  { name: 'skyBlue', maxAngle: 205, lightness: 70 },
  { name: 'blue', maxAngle: 245, lightness: 48 },
  { name: 'violet', maxAngle: 278, lightness: 52 },
  { name: 'purple', maxAngle: 312, lightness: 50 },
  { name: 'pink', maxAngle: 346, lightness: 68 },
  { name: 'red', maxAngle: Infinity, lightness: 50 },
] as const;

const MAX_NEUTRAL_CHROMA = 8;
const MAX_MUTED_CHROMA = 36;
/** Difference in L* from the plain shade at which a colour is called light or deep. */
const SHADE_LIGHTNESS_STEP = 12;

export type HueName =
  | (typeof HUES)[number]['name']
  | 'white'
  | 'grey'
  | 'black'
  | 'brown'
  | 'cream'
  | 'beige'
  | 'olive'
  | 'peach'
  | 'coral'
  | 'dustyPink'
  | 'lavender';

export interface ColourDescription {
  hue: HueName;
  shade: 'light' | 'plain' | 'deep';
}

/** Returns the HSL hue in degrees, from 0 (red) to 360. */
export function computeHueAngle(hex: string): number {
  const [red, green, blue] = convertHexToRgb(hex);
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

export function isNeutralColour(colour: Pick<Colour, 'lab'>): boolean {
  return computeChroma(colour.lab) < MAX_NEUTRAL_CHROMA;
}

function describeShade(hue: HueName, lightnessOffset = 0): ColourDescription {
  if (Math.abs(lightnessOffset) < SHADE_LIGHTNESS_STEP) return { hue, shade: 'plain' };
  return { hue, shade: lightnessOffset > 0 ? 'light' : 'deep' };
}

/** Pale, dark and muted shades of some hues have terms of their own: a dark orange is brown. */
function findSpecificTerm(
  hue: HueName,
  angle: number,
  lightness: number,
  chroma: number,
): ColourDescription | null {
  const isMuted = chroma < MAX_MUTED_CHROMA;
  const paleNeutral = describeShade(lightness > 90 ? 'cream' : 'beige');
  switch (hue) {
    case 'red':
      if (lightness > 72) return describeShade('pink', lightness - 72);
      if (!isMuted) return lightness > 63 ? describeShade('coral') : null;
      return lightness > 45 ? describeShade('dustyPink') : describeShade('brown', lightness - 48);
    case 'orange':
      if (lightness < 60) return describeShade('brown', lightness - 48);
      if (!isMuted) return null;
      return angle < 25 && lightness > 78 ? describeShade('peach') : paleNeutral;
    case 'yellow':
      if (lightness < 70) return describeShade('olive', lightness - 58);
      if (isMuted) return paleNeutral;
      return { hue, shade: chroma < 58 ? 'light' : 'plain' };
    case 'lime':
      return lightness < 70 ? describeShade('olive', lightness - 58) : null;
    case 'skyBlue':
      return lightness < 58 ? describeShade('blue', lightness - 48) : null;
    case 'blue':
      return angle > 230 && lightness > 68 ? describeShade('lavender') : null;
    case 'pink':
      return isMuted && lightness < 75 ? describeShade('dustyPink') : null;
    default:
      return null;
  }
}

/** Classifies a colour by everyday colour terms, for brands that publish no names. */
export function describeColour(colour: Pick<Colour, 'hex' | 'lab'>): ColourDescription {
  const [lightness] = colour.lab;
  if (isNeutralColour(colour)) {
    if (lightness > 93) return { hue: 'white', shade: 'plain' };
    if (lightness < 20) return { hue: 'black', shade: 'plain' };
    return describeShade('grey', lightness - 60);
  }
  const angle = computeHueAngle(colour.hex);
  const hue = HUES.find(({ maxAngle }) => angle < maxAngle) ?? HUES[0];
  return (
    findSpecificTerm(hue.name, angle, lightness, computeChroma(colour.lab)) ??
    describeShade(hue.name, lightness - hue.lightness)
  );
}
