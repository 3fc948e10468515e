import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/core/project';
import { useTimerText } from '@/hooks/projects/useTimerText';
import { useTimerToggle } from '@/hooks/projects/useTimerToggle';

import { CanvasButton } from './canvas/CanvasButton';

export function TimerButton({ project }: { project: Project }) {
  const { t } = useTranslation();
  const toggleTimer = useTimerToggle(project);
  const timerText = useTimerText(project);
  const isRunning = project.timerStartedAt !== null;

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
