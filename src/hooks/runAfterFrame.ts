/** Runs `callback` once the pending render has been painted. */
export function runAfterFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}
