import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/core/project';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';
import { PatternPendingState } from '../projects/PatternPendingState';

export function NoPatternScreen({ project }: { project: Project }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={project.title} />}>
      <ScrollBody>
        {project.patternId === null ? (
          <EmptyState
            icon={List}
            title={t('viewer.noPattern.title')}
            message={t('viewer.noPattern.message')}
          >
            <Button
              label={t('viewer.noPattern.action')}
              onPress={() => router.dismissTo(`/project/${project.id}`)}
            />
          </EmptyState>
        ) : (
          <PatternPendingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
