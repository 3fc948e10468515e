import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCellPosition } from '@/core/cellRect';
import { isActiveProject, type Project } from '@/core/project';
import { selectPatternProgress } from '@/db/selectors/patterns';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { CardSegment } from '../components/Card';
import { HStack } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { openDesign } from '../navigation';
import { ProjectPicture } from './ProjectPicture';
import { ProjectSizeText, ProjectStatusBadge } from './ProjectSummary';

/** The large picture, which opens the pattern or the colour list, over the status and the size. */
export function ProjectOverview({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isWide, isShort } = useLayout();
  const { completion, swappedGrid } = project;
  return (
    <Touchable onPress={() => openDesign(project)}>
      <CardSegment isFirst isLast>
        <ProjectPicture
          grid={swappedGrid}
          usage={project.plannedUsage}
          variant="large"
          style={[styles.picture, isWide && !isShort && styles.widePicture]}
        />
        <HStack gap="sm" justify="space-between" wrap style={styles.caption}>
          {completion ? (
            <Badge
              tone="success"
              label={t('projects.completedOn', { date: formatDate(completion.completedAt) })}
            />
          ) : (
            <ProjectStatusBadge status={project.status} />
          )}
          <ProjectSizeText project={project} />
        </HStack>
      </CardSegment>
    </Touchable>
  );
}

/** The main action of Project detail. */
export function OpenDesignButton({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { pattern, patternId } = project;
  const currentCell = useTables((tables) =>
    patternId === null ? null : selectPatternProgress(tables, patternId).currentCell,
  );

  function getLabel(): string {
    if (!pattern) return t('projects.detail.editColourList');
    if (currentCell === null || !isActiveProject(project)) return t('projects.detail.openPattern');
    return t('projects.detail.continueAtRow', {
      row: getCellPosition(pattern, currentCell).row + 1,
    });
  }

  return (
    <Button
      icon={pattern ? Grid3x3 : List}
      label={getLabel()}
      onPress={() => openDesign(project)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { height: 236, borderRadius: 0 },
  widePicture: { height: 380 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
