import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { startTimer, stopTimer } from '@/actions/timer';
import type { Project } from '@/core/project';
import { useDatabase } from '@/hooks/useDatabase';
import { useTimerText } from '@/hooks/useTimerText';
import { playHaptic } from '@/services/device/haptics';

import { CanvasButton } from './canvas/CanvasButton';

export function TimerButton({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const timerText = useTimerText(project);
  const isRunning = project.timerStartedAt !== null;

  function toggleTimer() {
    playHaptic('selection');
    if (isRunning) stopTimer(database);
    else startTimer(database, project.id);
  }

  return isRunning ? (
    <CanvasButton
      icon={Pause}
      label={t('viewer.pauseTimer')}
      text={timerText}
      onPress={toggleTimer}
    />
  ) : (
    <CanvasButton icon={Timer} label={t('viewer.startTimer')} onPress={toggleTimer} />
  );
}
