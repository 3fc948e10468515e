/** The form in which a query and the searched text are compared. */
export function normaliseSearchText(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

/** Removes NUL and lone surrogates, which pasted or truncated text can hold and the server rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
