import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { updateProject } from '@/actions/projects';
import { isActiveProject, type Project } from '@/core/project';
import { useDatabase } from '@/hooks/useDatabase';

import { RowGroup } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { CoverageBadge } from './CoverageBadge';
import { SwapList } from './SwapList';

/** The link to Plan check, the in-plan switch and the swaps. The parent supplies the gap. */
export function ProjectPlanSection({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  return (
    <>
      {isActiveProject(project) && (
        <RowGroup>
          <ListRow
            title={<Text variant="bodyStrong">{t('plan.title')}</Text>}
            trailing={<CoverageBadge project={project} showsPlanState={false} />}
            hasChevron
            onPress={() => router.push(`/project/${project.id}/plan`)}
          />
          <SwitchRow
            title={t('plan.inPlan')}
            subtitle={t('plan.inPlanHint')}
            value={project.inPlan}
            onChange={(inPlan) => updateProject(database, project.id, { inPlan })}
          />
        </RowGroup>
      )}
      <SwapList project={project} />
    </>
  );
}
