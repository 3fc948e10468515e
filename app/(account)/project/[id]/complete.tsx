import { useTranslation } from 'react-i18next';

import { isPatternPending } from '@/core/project';
import { CompletionForm } from '@/ui/completion/CompletionForm';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { PatternPendingState } from '@/ui/projects/PatternPendingState';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

export default function CompleteProjectScreen() {
  const { t } = useTranslation();
  return (
    <ProjectRoute>
      {(project) =>
        isPatternPending(project) ? (
          <Screen header={<Header isModal title={t('projects.complete.title')} />}>
            <ScrollBody>
              <PatternPendingState />
            </ScrollBody>
          </Screen>
        ) : (
          <CompletionForm project={project} />
        )
      }
    </ProjectRoute>
  );
}
