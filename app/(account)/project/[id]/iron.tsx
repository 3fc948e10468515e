import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { isWithinLimit } from '@/core/entitlement';
import { hasPattern, isPatternPending, type PatternProject, type Project } from '@/core/project';
import { useTier } from '@/hooks/billing/useEntitlement';
import { useIronRoute } from '@/hooks/projects/useIronRoute';
import { EmptyState } from '@/ui/components/EmptyState';
import { LockedState } from '@/ui/components/LockedState';
import { IronAdvice } from '@/ui/iron/IronAdvice';
import { IronGuide } from '@/ui/iron/IronGuide';
import { IronScreen } from '@/ui/iron/IronScreen';
import { RouteMap } from '@/ui/iron/RouteMap';
import { PatternPendingState } from '@/ui/projects/PatternPendingState';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

function NoRouteState({ project }: { project: Project }) {
  const { t } = useTranslation();
  return (
    <IronScreen>
      {isPatternPending(project) ? (
        <PatternPendingState />
      ) : (
        <EmptyState icon={Route} title={t('iron.empty.title')} message={t('iron.empty.message')} />
      )}
      <IronAdvice stage="before" />
    </IronScreen>
  );
}

function PatternIronGuide({ project }: { project: PatternProject }) {
  const { t } = useTranslation();
  const isUnlocked = isWithinLimit(useTier(), 'ironGuide');
  const { grid, route, toggleSide } = useIronRoute(project);

  if (!route) return <NoRouteState project={project} />;
  if (isUnlocked) {
    return <IronGuide project={project} grid={grid} route={route} onToggleSide={toggleSide} />;
  }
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
  return (
    <ProjectRoute>
      {(project) =>
        hasPattern(project) ? (
          <PatternIronGuide project={project} />
        ) : (
          <NoRouteState project={project} />
        )
      }
    </ProjectRoute>
  );
}
