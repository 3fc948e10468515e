import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { reopenProject } from '@/actions/completion';
import { deleteProject, duplicateProject, pauseProject } from '@/actions/projectLifecycle';
import { updateProject } from '@/actions/projects';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import type { Project } from '@/core/project';
import { requestConfirmation } from '@/providers/confirmations';
import { showToast } from '@/providers/toasts';

import { useProjectLimitGuard } from '../billing/useEntitlement';
import { useDatabase } from '../useDatabase';
import { useSubmitGuard } from '../useSubmitGuard';

/** The actions of Project detail, with their limits, confirmations and toasts. */
export function useProjectCommands(project: Project) {
  const { t } = useTranslation();
  const database = useDatabase();
  const runWithinProjectLimit = useProjectLimitGuard();
  const submitOnce = useSubmitGuard();
  const { id, title, paused } = project;

  function togglePaused() {
    if (paused) updateProject(database, id, { paused: false });
    else pauseProject(database, id);
    showToast({ message: t(paused ? 'projects.detail.resumed' : 'projects.detail.paused') });
  }

  function openCopy() {
    const suffixedTitle = t('projects.detail.copyTitle', { title });
    const copyTitle = suffixedTitle.length <= MAX_TITLE_LENGTH ? suffixedTitle : title;
    router.replace(`/project/${duplicateProject(database, project, copyTitle)}`);
    showToast({ message: t('projects.detail.copied') });
  }

  const createCopy = () => runWithinProjectLimit(() => submitOnce(openCopy));

  function markUnfinished() {
    runWithinProjectLimit(() => {
      const onUndo = reopenProject(database, id);
      const outcome = project.completion?.deductsStock ? 'reopened' : 'resumed';
      showToast({ message: t(`projects.detail.${outcome}`), onUndo });
    });
  }

  /** Resolves with whether the project was deleted. */
  async function confirmAndDelete(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('projects.delete.title', { title }),
      message: t('projects.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    deleteProject(database, id);
    showToast({ message: t('projects.delete.done', { title }) });
    return true;
  }

  return { togglePaused, createCopy, markUnfinished, confirmAndDelete };
}
