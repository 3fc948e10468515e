/** Returns `now`, or 1 ms after the latest of `timestamps` if the clock is not yet past it. */
export function getTimestampAfter(now: Date, timestamps: readonly (string | undefined)[]): string {
  const earliestTimes = timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) + 1 : 0));
  return new Date(Math.max(now.getTime(), ...earliestTimes)).toISOString();
}
