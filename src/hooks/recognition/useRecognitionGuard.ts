import { getRecognitionUsage } from '@/actions/recognition';

import { useLimitGuard, useProjectLimitGuard } from '../billing/useEntitlement';
import { useDatabase } from '../useDatabase';

/** `useLimitGuard` for an action that leads to one more recognition and one more project. */
export function useRecognitionGuard(): (run: () => void) => void {
  const database = useDatabase();
  const runWithinLimit = useLimitGuard();
  const runWithinProjectLimit = useProjectLimitGuard();
  return (run) =>
    runWithinLimit({
      limitName: 'dailyRecognitions',
      amount: getRecognitionUsage(database).count + 1,
      run: () => runWithinProjectLimit(run),
    });
}
