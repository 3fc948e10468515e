// Draws the app's icons in assets/: the letter P, made of beads on a pegboard.

import sharp from 'sharp';

import { darkColors, lightColors } from '@/theme/tokens';

const ICON_SIZE = 1024;

/** Positions are in pegs from the centre of the icon. */
const BEADS = [
  { x: -1, y: -1.5, hex: '#FC3D46' },
  { x: 0, y: -1.5, hex: '#F77C31' },
  { x: 1, y: -1.5, hex: '#FEAC4C' },
  { x: 1, y: -0.5, hex: '#FFDA45' },
  { x: 1, y: 0.5, hex: '#5DD879' },
  { x: 0, y: 0.5, hex: '#22C4C6' },
  { x: -1, y: -0.5, hex: '#F551A2' },
  { x: -1, y: 0.5, hex: '#AC7BDE' },
  { x: -1, y: 1.5, hex: '#50AAF0' },
];

function drawBeads(): string {
  return BEADS.map(
    ({ x, y, hex }) => `
      <g transform="translate(${x} ${y})" fill="none">
        <circle r=".325" stroke="${hex}" stroke-width=".31"/>
        <path d="M-.33-.14A.36.36 0 0 1-.09-.35" stroke="white" stroke-opacity=".6"
          stroke-width=".06" stroke-linecap="round"/>
      </g>`,
  ).join('');
}

function drawPegboard(): string {
  return `
    <pattern id="pegs" x=".5" width="1" height="1" patternUnits="userSpaceOnUse">
      <circle cx=".5" cy=".5" r=".08" fill="${darkColors.border}"/>
    </pattern>
    <circle r="9" fill="${lightColors.text}"/>
    <circle r="9" fill="url(#pegs)"/>`;
}

function renderIcon(shapes: string, widthInPegs: number) {
  const viewBox = [-widthInPegs / 2, -widthInPegs / 2, widthInPegs, widthInPegs].join(' ');
  const size = `width="${ICON_SIZE}" height="${ICON_SIZE}"`;
  return sharp(Buffer.from(`<svg ${size} viewBox="${viewBox}">${shapes}</svg>`));
}

async function writeIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await renderIcon(drawPegboard() + drawBeads(), 5.6)
    .removeAlpha()
    .toFile('assets/icon.png');
  // Android masks all but the central 61% of an adaptive icon and of the splash image.
  await renderIcon(drawBeads(), 8.2).toFile('assets/adaptive-icon.png');
}

void writeIcons();
