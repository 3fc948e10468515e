import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/providers/confirmations';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { ZIP_MIME_TYPE } from '@/services/sharing/archive';
import { findUnavailableImages, type TransferContext } from '@/services/sharing/transfer';

import { useTransfer } from './useTransfer';

/** Returns the URI of the written file. */
type WriteArchive = (context: TransferContext, omittedImages: string[]) => Promise<string>;

/** Writes a package or an export and opens the share sheet. It asks before omitting an image. */
export function useShareArchive() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { state, runTransfer, cancelTransfer } = useTransfer();

  function confirmOmission(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('sharing.unavailableImages.title', { count }),
      message: t('sharing.unavailableImages.message', { count }),
      confirmLabel: t('sharing.unavailableImages.confirm', { count }),
    });
  }

  function shareArchive(imageKeys: readonly string[], writeArchive: WriteArchive): Promise<void> {
    return runTransfer(async (context) => {
      const omittedImages = await findUnavailableImages(context, imageKeys);
      if (omittedImages.length > 0 && !(await confirmOmission(omittedImages.length))) return;
      const uri = await writeArchive(context, omittedImages);
      await context.reportProgress(1);
      // Not awaited, so that the progress bar does not stay behind the share sheet.
      sharing
        .shareFile(uri, ZIP_MIME_TYPE)
        .catch(() => showToast({ message: t('common.shareFailed'), tone: 'error' }));
    });
  }

  return { state, shareArchive, cancelTransfer };
}
