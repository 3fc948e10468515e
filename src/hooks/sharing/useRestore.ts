import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/providers/toasts';
import { readExport, type VerifiedExport } from '@/services/sharing/exportFile';
import { pickArchive } from '@/services/sharing/pickArchive';
import { restoreExport } from '@/services/sharing/restoreExport';

import { useTransfer } from './useTransfer';

export type Restore = ReturnType<typeof useRestore>;

export function useRestore() {
  const { t } = useTranslation();
  const { state, runTransfer, cancelTransfer } = useTransfer();
  const [verifiedExport, setVerifiedExport] = useState<VerifiedExport | null>(null);

  // Going back closes the preview, but must not stop a restore halfway.
  usePreventRemove(verifiedExport !== null, () => {
    if (state.progress === null) closeExport();
    else showToast({ message: t('sharing.restore.wait'), tone: 'warning' });
  });

  function pickExport(): Promise<void> {
    return runTransfer(async (context) => {
      const uri = await pickArchive();
      if (uri !== null) setVerifiedExport(await readExport(context, uri));
    });
  }

  function startRestore(source: VerifiedExport, recoveredProjectIds: string[]): Promise<void> {
    return runTransfer(async (context) => {
      await restoreExport(context, source, recoveredProjectIds);
      setVerifiedExport(null);
      showToast({ message: t('sharing.restore.done') });
    });
  }

  function closeExport(): void {
    cancelTransfer();
    setVerifiedExport(null);
  }

  return { state, verifiedExport, pickExport, startRestore, closeExport };
}
