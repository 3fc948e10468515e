import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isActiveProject, type Project } from '@/core/project';
import { selectPlanRows } from '@/db/selectors/plan';
import { useTables } from '@/hooks/useDatabase';

import { Badge } from '../components/Badge';
import { HStack } from '../components/Stack';

interface CoverageBadgeProps {
  project: Project;
  /** Adds a second badge to a project that is outside the plan. */
  showsPlanState?: boolean;
}

export function ShortColoursBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return <Badge tone="success" label={t('plan.coverage.covered')} />;
  return <Badge tone="warning" label={t('plan.coverage.short', { count })} />;
}

/** Says whether stock covers the project. Renders nothing for a completed or empty one. */
export function CoverageBadge({ project, showsPlanState = true }: CoverageBadgeProps) {
  const { t } = useTranslation();
  const shortColourCount = useTables((tables) => {
    const rows = isActiveProject(project) ? selectPlanRows(tables, project) : [];
    return rows.length === 0 ? null : rows.filter((row) => row.status !== 'ok').length;
  });
  if (shortColourCount === null) return null;
  return (
    <HStack gap="xs" wrap style={styles.badges}>
      <ShortColoursBadge count={shortColourCount} />
      {showsPlanState && !project.inPlan && <Badge label={t('plan.coverage.outOfPlan')} />}
    </HStack>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
