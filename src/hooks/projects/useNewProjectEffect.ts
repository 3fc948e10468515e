import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { selectProjects } from '@/db/selectors/projects';
import type { Tables } from '@/db/tables';

import { useDatabase } from '../useDatabase';

/**
 * Calls `onNewProject`, which must be memoised, when the screen regains focus and a project in
 * progress was added meanwhile. A project that a sync adds to the focused screen has no effect.
 */
export function useNewProjectEffect(onNewProject: () => void): void {
  const database = useDatabase();
  const projectsAtBlur = useRef<Tables['project']>(null);
  useFocusEffect(
    useCallback(() => {
      const hasNewProject = selectProjects(database.getTables()).some(
        ({ id, status }) => status === 'inProgress' && projectsAtBlur.current?.has(id) === false,
      );
      if (hasNewProject) onNewProject();
      return () => {
        projectsAtBlur.current = database.getTables().project;
      };
    }, [database, onNewProject]),
  );
}
