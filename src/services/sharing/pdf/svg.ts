import { escape, round, sumBy } from 'es-toolkit';

export const TEXT_COLOR = '#000';
export const SECONDARY_COLOR = '#555';
export const PAPER_COLOR = '#FFF';
export const FONT_SIZES = { title: 5.5, body: 3, caption: 2.3 };
/** From the middle of a capital letter to its baseline. */
export const BASELINE_OFFSET_IN_EMS = 0.36;

type Attributes = Record<string, string | number>;

/** `markup` is inserted as it is; text must go through `drawText`. */
export function drawElement(name: string, attributes: Attributes, markup = ''): string {
  const attributeText = Object.entries(attributes)
    .map(
      ([key, value]) => ` ${key}="${typeof value === 'number' ? round(value, 4) : escape(value)}"`,
    )
    .join('');
  return `<${name}${attributeText}>${markup}</${name}>`;
}

export function drawText(text: string, attributes: Attributes): string {
  return drawElement('text', attributes, escape(text));
}

function estimateCharacterWidth(character: string): number {
  if (/[ .,·:;'!|()ijlI-]/.test(character)) return 0.33;
  if (/[MWmw@%]/.test(character)) return 0.9;
  if (/[A-Z&]/.test(character)) return 0.72;
  return character <= 'ÿ' ? 0.56 : 1;
}

/** In ems, for Helvetica, Arial and Roboto, with full-width characters outside Latin-1. */
export function estimateTextWidth(text: string): number {
  return sumBy([...text], estimateCharacterWidth);
}

/** SVG text does not wrap, so what exceeds `maxWidth` gives way to an ellipsis. */
export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text) * fontSize <= maxWidth) return text;
  let widthInEms = estimateTextWidth('…');
  const characters = [...text].filter((character) => {
    widthInEms += estimateCharacterWidth(character);
    return widthInEms * fontSize <= maxWidth;
  });
  return `${characters.join('')}…`;
}
