import { compact, uniq } from 'es-toolkit';

import type { Tables } from '../tables';
import { createSelector } from './memoize';

/** The key of every image that a record refers to. */
export const selectMediaKeys = createSelector(
  [(tables: Tables) => tables.project, (tables: Tables) => tables.pattern],
  (projects, patterns) =>
    uniq([
      ...compact([...patterns.values()].map((pattern) => pattern.sourceImageKey)),
      ...[...projects.values()].flatMap((project) => project.photoKeys),
    ]),
);
