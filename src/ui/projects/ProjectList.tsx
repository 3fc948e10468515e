import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Project } from '@/core/project';
import { useLayout } from '@/hooks/useLayout';
import { FORM_MAX_WIDTH, GRID_MAX_WIDTH, GUTTER, spacing } from '@/theme/tokens';

import { ListBody } from '../components/ScreenBody';
import { ProjectCard } from './ProjectCard';

const CARD_GAP = spacing.md;
const MIN_CARD_WIDTH = 360;

interface ProjectListProps {
  projects: readonly Project[];
  showsStatus: boolean;
  emptyState: ReactElement;
}

/** One column of cards on a phone, and a grid on a tablet. */
export function ProjectList({ projects, showsStatus, emptyState }: ProjectListProps) {
  const listWidth = Math.min(useWindowDimensions().width, GRID_MAX_WIDTH);
  const columnCount = useLayout().isWide ? Math.floor(listWidth / MIN_CARD_WIDTH) : 1;
  return (
    <ListBody
      data={projects}
      numColumns={columnCount}
      keyExtractor={(project) => project.id}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<View style={[styles.cell, styles.emptyState]}>{emptyState}</View>}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProjectCard project={item} showsStatus={showsStatus} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CARD_GAP / 2, paddingBottom: GUTTER - CARD_GAP },
  cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
  emptyState: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
});
