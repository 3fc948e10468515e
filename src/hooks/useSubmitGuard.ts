import { useRef } from 'react';

/** Saves a form and closes it. An asynchronous one resolves with whether it saved. */
type Submit = () => void | Promise<boolean>;

/**
 * Returns a function that runs `submit` unless an earlier one is running or has saved, since a
 * closing screen still receives presses. Call it after validation and inside any limit guard, so
 * that a submission which they stop leaves the form unlocked.
 */
export function useSubmitGuard(): (submit: Submit) => void {
  const isLocked = useRef(false);
  return async (submit) => {
    if (isLocked.current) return;
    isLocked.current = true;
    let isSaved = false;
    try {
      isSaved = (await submit()) !== false;
    } finally {
      isLocked.current = isSaved;
    }
  };
}
