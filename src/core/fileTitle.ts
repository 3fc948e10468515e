import { MAX_TITLE_LENGTH } from './limits';

/** Names that cameras, screenshots and downloads generate: a stock word, a counter or a hash. */
const GENERATED_NAME = /^(image|img|photo|screenshot|download|untitled)?[\d ()]*$|\d{4}|\w{20}/i;

/** Returns a title made from `fileName`, or null if no person is likely to have chosen the name. */
export function deriveFileTitle(fileName: string): string | null {
  const title = fileName
    .replace(/\.\w+$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return GENERATED_NAME.test(title) || title.length > MAX_TITLE_LENGTH ? null : title;
}
