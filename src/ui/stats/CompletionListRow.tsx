import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompletionData } from '@/core/records';
import { countBeads } from '@/core/usage';
import { selectProject } from '@/db/selectors/projects';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { ProjectPicture } from '../projects/ProjectPicture';

/** A completed project. One that was deleted keeps its title and colours, and cannot be opened. */
export const CompletionListRow = memo(function CompletionListRow({
  completion,
}: {
  completion: CompletionData;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { projectId, projectTitle, actualUsage, completedAt } = completion;
  const project = useTables((tables) => selectProject(tables, projectId));
  const beadCountText = t('common.beadCount', { count: countBeads(actualUsage) });
  return (
    <ListRow
      leading={
        <ProjectPicture
          grid={project?.swappedGrid ?? null}
          usage={actualUsage}
          style={styles.picture}
        />
      }
      title={
        <Text variant="bodyStrong" numberOfLines={2}>
          {project?.title ?? projectTitle}
        </Text>
      }
      subtitle={`${formatDate(completedAt)} · ${beadCountText}`}
      trailing={!project && t('stats.deleted')}
      hasChevron={project !== undefined}
      onPress={project && (() => router.push(`/project/${projectId}`))}
    />
  );
});

const styles = StyleSheet.create({ picture: { width: 60, height: 60, padding: spacing.xs } });
