import { noop } from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLimitGuard, type BlockedAction } from '@/hooks/billing/useEntitlement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LockedStateProps extends Omit<BlockedAction, 'run'> {
  title: string;
  message: string;
  illustration: ReactNode;
}

/** Stands in for an SVIP feature. Its screen renders the feature as soon as the tier changes. */
export function LockedState({ limitName, amount, ...stateProps }: LockedStateProps) {
  const { t } = useTranslation();
  const runWithinLimit = useLimitGuard();
  return (
    <EmptyState {...stateProps}>
      <Button
        icon={LockKeyhole}
        label={t('projects.unlockWithSvip')}
        onPress={() => runWithinLimit({ limitName, amount, run: noop })}
      />
    </EmptyState>
  );
}
