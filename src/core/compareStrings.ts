/** Orders by UTF-16 code unit, which, unlike `localeCompare`, is the same on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
