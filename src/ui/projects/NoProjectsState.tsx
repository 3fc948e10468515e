import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import type { ProjectStatus } from '@/core/project';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { BeadIllustration } from '../patterns/BeadIllustration';

const STATUS_ICONS = { paused: Pause, completed: CircleCheck };

export function NoProjectsState({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  const texts = {
    title: t(`projects.empty.${status}.title`),
    message: t(`projects.empty.${status}.message`),
  };
  if (status !== 'inProgress') return <EmptyState icon={STATUS_ICONS[status]} {...texts} />;
  return (
    <EmptyState illustration={<BeadIllustration name="heart" />} {...texts}>
      <Button label={t('projects.empty.action')} onPress={() => router.push('/project/new')} />
    </EmptyState>
  );
}
