import { CATALOGUES } from '@/core/catalogue';
import { ALPHABET } from '@/recognition/reading/ctc';
import type { Random } from '@test/charts/random';

const CODE_LETTERS = [...ALPHABET.replace(/[^A-Z]/g, '')];
const COMMON_CODE_LETTERS = [...'ABCDEFGHM'];
/** Omits characters such as I, l and O, which many typefaces draw like digits. */
const OTHER_CHARACTERS = [...'JKUVWXadefhkmnrtuw+=#@%&*/<>{}^●○■□▲△◆★♥•◎'];

export const TRAINING_CHARACTERS = [...ALPHABET.slice(1), ...'()x×', ...OTHER_CHARACTERS];

/** Letter and number are independent, so that the network learns shapes and not a catalogue. */
function pickCode(random: Random): string {
  const letter = random.pickItem(random.nextBoolean(0.5) ? COMMON_CODE_LETTERS : CODE_LETTERS);
  const digits = String(random.nextInt(1, random.pickItem([9, 32, 32, 32, 99])));
  return letter + digits.padStart(random.nextBoolean(0.2) ? 2 : 1, '0');
}

function pickNumber(random: Random): string {
  return String(random.nextInt(1, random.pickItem([9, 99, 99, 999, 9999])));
}

function pickLegendCount(random: Random): string {
  const count = pickNumber(random);
  const prefix = random.nextBoolean(0.15) ? pickCode(random) : '';
  return prefix + random.pickItem([`(${count})`, `(${count})`, `x${count}`, `×${count}`]);
}

function pickOtherText(random: Random): string {
  const length = random.pickItem([1, 1, 2, 3]);
  return Array.from({ length }, () => random.pickItem(OTHER_CHARACTERS)).join('');
}

export function pickTrainingText(random: Random): string {
  const quantile = random.nextFloat(0, 1);
  if (quantile < 0.7) return pickCode(random);
  if (quantile < 0.78) return random.pickItem(random.pickItem(CATALOGUES).colours).code;
  if (quantile < 0.88) return pickNumber(random);
  return quantile < 0.94 ? pickLegendCount(random) : pickOtherText(random);
}
