import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';
import { importPackage, readPackage, type VerifiedPackage } from '@/services/sharing/importPackage';
import { pickArchive } from '@/services/sharing/pickArchive';

import { useProjectLimitGuard } from '../billing/useEntitlement';
import { useTransfer } from './useTransfer';

/** Reads the package at `initialUri`, if that is given, or one that the user picks. */
export function usePackageImport(initialUri: string | undefined) {
  const { t } = useTranslation();
  const runWithinProjectLimit = useProjectLimitGuard();
  const submitOnce = useSubmitGuard();
  const { state, runTransfer, cancelTransfer } = useTransfer();
  const [verifiedPackage, setVerifiedPackage] = useState<VerifiedPackage | null>(null);

  useEffect(() => {
    if (!initialUri) return;
    void runTransfer((context) => readPackage(context, initialUri).then(setVerifiedPackage));
  }, [initialUri, runTransfer]);

  function pickPackage(): Promise<void> {
    return runTransfer(async (context) => {
      const uri = await pickArchive();
      if (uri === null) return;
      setVerifiedPackage(null);
      setVerifiedPackage(await readPackage(context, uri));
    });
  }

  async function saveProject(addedPackage: VerifiedPackage): Promise<boolean> {
    let isSaved = false;
    await runTransfer(async (context) => {
      const projectId = await importPackage(context, addedPackage);
      isSaved = true;
      router.replace(`/project/${projectId}`);
      showToast({ message: t('sharing.import.added') });
    });
    return isSaved;
  }

  function addProject(addedPackage: VerifiedPackage): void {
    runWithinProjectLimit(() => submitOnce(() => saveProject(addedPackage)));
  }

  return { state, verifiedPackage, pickPackage, addProject, cancelTransfer };
}
