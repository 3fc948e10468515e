import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewProject } from '@/actions/projects';
import { confirmRecognition } from '@/actions/recognition';
import { mapCorners } from '@/core/homography';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';

import { useDiscardGuard } from '../useDiscardGuard';
import type { ReviewDraft } from './useRecognitionDraft';
import { useRecognitionGuard } from './useRecognitionGuard';

type ProjectValues = Required<Pick<NewProject, 'title' | 'inPlan'>>;

/** `confirmReview` turns the review into a project and opens it. Until then, leaving asks first. */
export function useRecognitionConfirmation(draft: ReviewDraft, hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { database, media } = useAccount();
  const runWithinLimits = useRecognitionGuard();
  const submitOnce = useSubmitGuard();
  const releaseGuard = useDiscardGuard(hasUnsavedInput);
  const [isSaving, setIsSaving] = useState(false);

  async function saveProject(values: ProjectValues): Promise<boolean> {
    const { imageUri, pixels } = draft.chart;
    const sourceCorners = mapCorners(draft.review.grid.corners, ({ x, y }) => ({
      x: x / pixels.width,
      y: y / pixels.height,
    }));
    setIsSaving(true);
    try {
      const sourceImageKey = await media.addImage(await files.readBytes(imageUri));
      const pattern = { ...draft.summary.pattern, sourceImageKey, sourceCorners };
      const projectId = confirmRecognition(database, { ...values, pattern });
      releaseGuard();
      showToast({ message: t('recognition.confirm.created') });
      router.replace(`/project/${projectId}`);
      return true;
    } catch {
      showToast({ tone: 'error', message: t('recognition.confirm.failed') });
      setIsSaving(false);
      return false;
    }
  }

  const confirmReview = (values: ProjectValues) =>
    runWithinLimits(() => submitOnce(() => saveProject(values)));
  return { isSaving, confirmReview };
}
