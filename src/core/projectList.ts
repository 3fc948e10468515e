import { partition } from 'es-toolkit';

import { compareStrings } from './compareStrings';
import type { Project, ProjectStatus } from './project';
import { normaliseSearchText } from './text';

/** Completed projects are ordered by completion and the others by creation, newest first. */
export function filterProjectsByStatus(
  projects: readonly Project[],
  status: ProjectStatus,
): Project[] {
  const getSortTime = (project: Project) => project.completion?.completedAt ?? project.createdAt;
  return projects
    .filter((project) => project.status === status)
    .sort((first, second) => compareStrings(getSortTime(second), getSortTime(first)));
}

/** Each word of `query` must be part of the title or the notes. Title matches come first. */
export function searchProjects<Item extends Pick<Project, 'title' | 'notes'>>(
  projects: readonly Item[],
  query: string,
): Item[] {
  const words = normaliseSearchText(query).split(/\s+/);
  function hasAllWords(text: string): boolean {
    const normalisedText = normaliseSearchText(text);
    return words.every((word) => normalisedText.includes(word));
  }
  const matches = projects.filter(({ title, notes }) => hasAllWords(`${title} ${notes}`));
  return partition(matches, ({ title }) => hasAllWords(title)).flat();
}
