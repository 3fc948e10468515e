import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/core/project';
import { selectProject } from '@/db/selectors/projects';
import { useTables } from '@/hooks/useDatabase';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';

/** Renders `children` with the project of the route's `id` parameter, or says that it was deleted. */
export function ProjectRoute({ children }: { children: (project: Project) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useTables((tables) => selectProject(tables, id));
  if (project) return children(project);
  return (
    <Screen header={<Header />}>
      <ScrollBody>
        <EmptyState
          icon={FileX}
          title={t('common.projectDeleted.title')}
          message={t('common.projectDeleted.message')}
        >
          <Button
            label={t('common.projectDeleted.action')}
            onPress={() => router.dismissTo('/projects')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
