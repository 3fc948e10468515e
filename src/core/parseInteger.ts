/** Parses digits as people type them, full-width or with thousands separators. Null otherwise. */
export function parseInteger(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const isInteger = /^(\d+|[1-9]\d{0,2}([,. ']\d{3})+)$/.test(digits);
  return isInteger ? Number(digits.replace(/\D/g, '')) : null;
}
