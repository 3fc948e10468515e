import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPlacedPercentage, type Project } from '@/core/project';
import { sortUsage, type Usage } from '@/core/usage';
import { useTimerText } from '@/hooks/projects/useTimerText';
import { useColourLookup } from '@/hooks/useColours';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { CoverageBadge } from '../plan/CoverageBadge';
import { ProjectPicture } from './ProjectPicture';
import { ProjectSizeText, ProjectStatusBadge } from './ProjectSummary';

const MAX_SWATCH_COUNT = 7;

function Swatches({ usage }: { usage: Usage }) {
  const getColour = useColourLookup();
  const entries = sortUsage(usage);
  // The "+n" text takes the space of one swatch.
  const shownCount = entries.length > MAX_SWATCH_COUNT ? MAX_SWATCH_COUNT - 1 : entries.length;
  return (
    <HStack gap="xs" wrap style={styles.swatches}>
      {entries.slice(0, shownCount).map(([colourId], index) => (
        <Bead key={index} colour={getColour(colourId)} size={18} />
      ))}
      {entries.length > shownCount && <Text variant="caption">+{entries.length - shownCount}</Text>}
    </HStack>
  );
}

function TimeSpentText({ project }: { project: Project }) {
  const { formatDuration } = useFormatters();
  const timerText = useTimerText(project);
  if (project.timerStartedAt !== null) {
    return (
      <HStack gap="xs">
        <Icon icon={Timer} size={14} color="success" />
        <Text variant="captionStrong" color="success">
          {timerText}
        </Text>
      </HStack>
    );
  }
  return (
    project.timerSeconds > 0 && (
      <Text variant="caption">{formatDuration(project.timerSeconds)}</Text>
    )
  );
}

function ProjectProgress({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { completion, pattern, createdAt } = project;
  const percentage = getPlacedPercentage(project);
  const placedText = t('projects.placedPercentage', { percentage });
  const dateText = completion
    ? formatDate(completion.completedAt)
    : t('projects.createdOn', { date: formatDate(createdAt) });
  const hasProgressBar = pattern !== null && completion === null;
  return (
    <>
      {hasProgressBar && <ProgressBar label={placedText} fraction={percentage / 100} />}
      <HStack justify="space-between" wrap style={styles.captions}>
        <Text variant="caption">{hasProgressBar ? placedText : dateText}</Text>
        <TimeSpentText project={project} />
      </HStack>
    </>
  );
}

interface ProjectCardProps {
  project: Project;
  /** For a list that mixes statuses. */
  showsStatus: boolean;
}

export const ProjectCard = memo(function ProjectCard({ project, showsStatus }: ProjectCardProps) {
  const { hasLargeText } = useLayout();
  return (
    <Touchable style={styles.fill} onPress={() => router.push(`/project/${project.id}`)}>
      <Card style={[styles.card, styles.fill, !hasLargeText && styles.row]}>
        <ProjectPicture
          grid={project.swappedGrid}
          usage={project.plannedUsage}
          style={styles.picture}
        />
        <VStack gap="xs" fill={!hasLargeText}>
          <VStack>
            <Text variant="heading" numberOfLines={2}>
              {project.title}
            </Text>
            <ProjectSizeText project={project} />
          </VStack>
          <Swatches usage={project.plannedUsage} />
          <ProjectProgress project={project} />
          <HStack gap="xs" wrap>
            {showsStatus && <ProjectStatusBadge status={project.status} />}
            <CoverageBadge project={project} showsPlanState={!showsStatus} />
          </HStack>
        </VStack>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: '38%', maxWidth: 140, aspectRatio: 1 },
  swatches: { paddingVertical: 2 },
  captions: { columnGap: spacing.sm },
});
