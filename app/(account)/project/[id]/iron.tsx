import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isWithinLimit } from '@/core/entitlement';
import { findMainBeadSize, planIronRoute } from '@/core/ironing';
import { isPatternPending, type Project } from '@/core/project';
import { useTier } from '@/hooks/billing/useEntitlement';
import { useColourLookup } from '@/hooks/useColours';
import { EmptyState } from '@/ui/components/EmptyState';
import { LockedState } from '@/ui/components/LockedState';
import { IronAdvice } from '@/ui/iron/IronAdvice';
import { IronGuide } from '@/ui/iron/IronGuide';
import { IronScreen } from '@/ui/iron/IronScreen';
import { RouteMap } from '@/ui/iron/RouteMap';
import { PatternPendingState } from '@/ui/projects/PatternPendingState';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

function ProjectIronGuide({ project }: { project: Project }) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const isUnlocked = isWithinLimit(useTier(), 'ironGuide');
  const { swappedGrid: grid, patternId } = project;
  const beadSizeMm = findMainBeadSize(project.plannedUsage, getColour);
  const route = useMemo(() => grid && planIronRoute(grid, beadSizeMm), [grid, beadSizeMm]);

  if (!grid || !route || patternId === null) {
    return (
      <IronScreen>
        {isPatternPending(project) ? (
          <PatternPendingState />
        ) : (
          <EmptyState
            icon={Route}
            title={t('iron.empty.title')}
            message={t('iron.empty.message')}
          />
        )}
        <IronAdvice stage="before" />
      </IronScreen>
    );
  }
  if (isUnlocked) return <IronGuide patternId={patternId} grid={grid} route={route} />;
  return (
    <IronScreen>
      <LockedState
        limitName="ironGuide"
        title={t('iron.locked.title')}
        message={t('iron.locked.message')}
        illustration={<RouteMap grid={grid} route={route} currentIndex={0} />}
      />
    </IronScreen>
  );
}

export default function IronGuideScreen() {
  return <ProjectRoute>{(project) => <ProjectIronGuide project={project} />}</ProjectRoute>;
}
