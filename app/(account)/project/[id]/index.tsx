import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUsageColourIds } from '@/core/completion';
import { isPatternPending, type Project } from '@/core/project';
import { Button } from '@/ui/components/Button';
import { CardSegment } from '@/ui/components/Card';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ListBody } from '@/ui/components/ScreenBody';
import { VStack } from '@/ui/components/Stack';
import { ProjectPlanSection } from '@/ui/plan/ProjectPlanSection';
import { NotesSection } from '@/ui/projects/NotesSection';
import { PatternPendingState } from '@/ui/projects/PatternPendingState';
import { PhotosSection } from '@/ui/projects/PhotosSection';
import { ProjectActions } from '@/ui/projects/ProjectActions';
import { ProjectMenu } from '@/ui/projects/ProjectMenu';
import { OpenDesignButton, ProjectOverview } from '@/ui/projects/ProjectOverview';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';
import { TimerCard } from '@/ui/projects/TimerCard';
import { UsageHeader, UsageRow, UsageTotalRow } from '@/ui/projects/UsageTable';

/** A longer table starts collapsed, so that the photos and notes below it stay within reach. */
const COLLAPSED_ROW_COUNT = 8;

function ProjectDetail({ project }: { project: Project }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPending = isPatternPending(project);
  const colourIds = listUsageColourIds(project);

  const listHeader = (
    <VStack gap="md">
      {isPending ? <PatternPendingState /> : <ProjectOverview project={project} />}
      <TimerCard project={project} />
      <ProjectActions project={project} />
      {!isPending && <ProjectPlanSection project={project} />}
      <UsageHeader />
    </VStack>
  );
  const listFooter = (
    <>
      {colourIds.length > COLLAPSED_ROW_COUNT && (
        <CardSegment isFirst={false} isLast={false}>
          <Button
            variant="plain"
            label={
              isExpanded
                ? t('projects.usage.collapse')
                : t('projects.usage.expand', { total: colourIds.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </CardSegment>
      )}
      <VStack gap="md">
        <UsageTotalRow project={project} isFirst={colourIds.length === 0} />
        <PhotosSection project={project} />
        <NotesSection project={project} />
      </VStack>
    </>
  );

  return (
    <Screen
      header={<Header title={project.title} actions={<ProjectMenu project={project} />} />}
      footer={!isPending && <OpenDesignButton project={project} />}
    >
      <ListBody
        data={isExpanded ? colourIds : colourIds.slice(0, COLLAPSED_ROW_COUNT)}
        keyExtractor={(colourId) => colourId}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item, index }) => (
          <UsageRow project={project} colourId={item} isFirst={index === 0} />
        )}
      />
    </Screen>
  );
}

export default function ProjectDetailScreen() {
  return (
    <ProjectRoute>{(project) => <ProjectDetail key={project.id} project={project} />}</ProjectRoute>
  );
}
