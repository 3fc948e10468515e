import { useTranslation } from 'react-i18next';

import { startTimer, stopTimer } from '@/actions/timer';
import type { Project } from '@/core/project';
import { selectProjects } from '@/db/selectors/projects';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { useDatabase } from '../useDatabase';

/** Returns a function that starts or stops the timer, and says if that stopped another one. */
export function useTimerToggle(project: Project): () => void {
  const { t } = useTranslation();
  const database = useDatabase();
  return () => {
    playHaptic('selection');
    if (project.timerStartedAt !== null) return stopTimer(database);
    const timedProject = selectProjects(database.getTables()).find(
      ({ timerStartedAt }) => timerStartedAt !== null,
    );
    startTimer(database, project.id);
    if (timedProject) {
      showToast({ message: t('projects.timer.otherStopped', { title: timedProject.title }) });
    }
  };
}
