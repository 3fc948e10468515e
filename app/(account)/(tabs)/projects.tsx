import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectStatus } from '@/core/project';
import { filterProjectsByStatus, searchProjects } from '@/core/projectList';
import { selectProjects } from '@/db/selectors/projects';
import { useNewProjectEffect } from '@/hooks/projects/useNewProjectEffect';
import { useTables } from '@/hooks/useDatabase';
import { GUTTER, spacing } from '@/theme/tokens';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { TabHeader } from '@/ui/components/Header';
import { IconButton } from '@/ui/components/IconButton';
import { Screen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { HStack, VStack } from '@/ui/components/Stack';
import { NoProjectsState } from '@/ui/projects/NoProjectsState';
import { ProjectList } from '@/ui/projects/ProjectList';

const STATUSES: ProjectStatus[] = ['inProgress', 'paused', 'completed'];

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const allProjects = useTables(selectProjects);
  const [status, setStatus] = useState<ProjectStatus>('inProgress');
  /** Null while the search is closed. A search covers every status. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const projects = useMemo(
    () =>
      query === null
        ? filterProjectsByStatus(allProjects, status)
        : searchProjects(allProjects, query),
    [allProjects, status, query],
  );
  useNewProjectEffect(
    useCallback(() => {
      setStatus('inProgress');
      setQuery(null);
    }, []),
  );

  const header = (
    <TabHeader
      title={t('common.tabs.projects')}
      subtitle={t(`projects.total.${isSearching ? 'found' : status}`, { total: projects.length })}
      actions={
        <>
          {!isSearching && allProjects.length > 0 && (
            <IconButton
              icon={Search}
              label={t('projects.search.open')}
              onPress={() => setQuery('')}
            />
          )}
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('projects.new.title')}
            onPress={() => router.push('/project/new')}
          />
        </>
      }
    />
  );
  const noMatchesState = (
    <EmptyState
      icon={SearchX}
      title={t('projects.search.emptyTitle')}
      message={t('projects.search.emptyMessage')}
    />
  );

  return (
    <Screen isTab width="grid" header={header}>
      <View style={styles.controls}>
        {isSearching ? (
          <HStack>
            <VStack fill>
              <SearchField
                autoFocus
                placeholder={t('projects.search.placeholder')}
                value={query}
                onChange={setQuery}
              />
            </VStack>
            <Button
              variant="plain"
              isCompact
              label={t('common.cancel')}
              onPress={() => setQuery(null)}
            />
          </HStack>
        ) : (
          <SegmentedControl
            label={t('projects.statusLabel')}
            options={STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        )}
      </View>
      <ProjectList
        // A new key resets the scroll position.
        key={isSearching ? 'search' : status}
        projects={projects}
        showsStatus={isSearching}
        emptyState={isSearching ? noMatchesState : <NoProjectsState status={status} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
