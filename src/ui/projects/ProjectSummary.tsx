import { useTranslation } from 'react-i18next';

import { isPatternPending, type Project, type ProjectStatus } from '@/core/project';
import { countBeads } from '@/core/usage';

import { Badge } from '../components/Badge';
import { Text } from '../components/Text';
import type { Tone } from '../components/tones';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  inProgress: 'neutral',
  paused: 'warning',
  completed: 'success',
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`projects.status.${status}`)} />;
}

/** The size and the bead count, such as "29 × 29 · 484 beads". */
export function ProjectSizeText({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { pattern, completion, plannedUsage } = project;
  const size = pattern ? `${pattern.cols} × ${pattern.rows}` : t('projects.colourList');
  const count = countBeads(completion?.actualUsage ?? plannedUsage);
  return (
    <Text variant="secondary">
      {isPatternPending(project)
        ? t('projects.patternPending.title')
        : `${size} · ${t('common.beadCount', { count })}`}
    </Text>
  );
}
