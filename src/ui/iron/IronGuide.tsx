import { sumBy } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isWholeRouteVisible } from '@/core/ironing';
import { isActiveProject, type PatternProject } from '@/core/project';
import { INTRO_INDEX, useIronProgress } from '@/hooks/projects/useIronProgress';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { showToast } from '@/providers/toasts';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { HStack, VStack } from '../components/Stack';
import { closeScreen } from '../navigation';
import { IronAdvice } from './IronAdvice';
import { IronScreen } from './IronScreen';
import { RouteMap, type RouteProps } from './RouteMap';
import { OverviewCard, ZoneCard } from './ZoneCard';

interface IronGuideProps extends RouteProps {
  project: PatternProject;
  onToggleSide: () => void;
}

type StepProps = IronGuideProps & ReturnType<typeof useIronProgress>;

function IntroStep({ grid, route, zoneIndex, goToZone }: StepProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const minutes = Math.ceil(sumBy(route.zones, (zone) => zone.dwellSeconds) / 60);
  return (
    <IronScreen
      subtitle={t('iron.summary', {
        count: route.zones.length,
        time: formatDuration(60 * minutes),
      })}
      footer={<Button label={t('iron.start')} onPress={() => goToZone(0)} />}
    >
      <RouteMap grid={grid} route={route} currentIndex={zoneIndex} />
      <IronAdvice stage="before" />
    </IronScreen>
  );
}

function ZoneStep({
  grid,
  route,
  zoneIndex,
  countdownStartedAtMs,
  goToZone,
  onToggleSide,
}: StepProps) {
  const { t } = useTranslation();
  const { col, row, cols, rows } = route.zones[zoneIndex];
  const { isShort } = useLayout();
  const isLastZone = zoneIndex === route.zones.length - 1;

  function resetProgress() {
    goToZone(INTRO_INDEX);
    showToast({ message: t('iron.wasReset'), onUndo: () => goToZone(zoneIndex) });
  }

  const footer = (
    <HStack gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('common.back')}
        onPress={() => goToZone(zoneIndex - 1)}
      />
      {!isLastZone && (
        <Button fill variant="secondary" label={t('common.done')} onPress={closeScreen} />
      )}
      <Button
        fill
        label={t(isLastZone ? 'common.done' : 'common.next')}
        onPress={() => goToZone(zoneIndex + 1)}
      />
    </HStack>
  );

  return (
    <IronScreen
      subtitle={t('iron.zoneCells', {
        rows: `${row + 1}–${row + rows}`,
        cols: `${col + 1}–${col + cols}`,
      })}
      actions={
        zoneIndex > 0 ? (
          <IconButton icon={RotateCcw} label={t('iron.reset')} onPress={resetProgress} />
        ) : (
          <IconButton icon={ArrowLeftRight} label={t('iron.otherSide')} onPress={onToggleSide} />
        )
      }
      footer={footer}
    >
      <VStack gap="md" style={isShort && styles.row}>
        <RouteMap grid={grid} route={route} currentIndex={zoneIndex} variant="large" />
        <VStack gap="md" fill={isShort}>
          <ZoneCard
            route={route}
            zoneIndex={zoneIndex}
            countdownStartedAtMs={countdownStartedAtMs}
            onRestart={() => goToZone(zoneIndex)}
          />
          {!isWholeRouteVisible(route) && (
            <OverviewCard grid={grid} route={route} zoneIndex={zoneIndex} />
          )}
        </VStack>
      </VStack>
    </IronScreen>
  );
}

function FinishedStep({ project, grid, route, zoneIndex, goToZone, onToggleSide }: StepProps) {
  const { t } = useTranslation();

  function startOtherSide() {
    onToggleSide();
    goToZone(0);
  }

  const footer = (
    <HStack gap="sm" align="stretch">
      <Button fill variant="secondary" label={t('iron.secondSide')} onPress={startOtherSide} />
      {isActiveProject(project) ? (
        <Button
          fill
          label={t('projects.detail.complete')}
          onPress={() => router.replace(`/project/${project.id}/complete`)}
        />
      ) : (
        <Button fill label={t('common.done')} onPress={closeScreen} />
      )}
    </HStack>
  );
  return (
    <IronScreen subtitle={t('iron.finished')} footer={footer}>
      <RouteMap grid={grid} route={route} currentIndex={zoneIndex} />
      <IronAdvice stage="after" />
    </IronScreen>
  );
}

export function IronGuide(props: IronGuideProps) {
  // Deactivation rejects on Android if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const zoneCount = props.route.zones.length;
  const stepProps = { ...props, ...useIronProgress(props.project.patternId, zoneCount) };
  if (stepProps.zoneIndex === INTRO_INDEX) return <IntroStep {...stepProps} />;
  if (stepProps.zoneIndex === zoneCount) return <FinishedStep {...stepProps} />;
  return <ZoneStep {...stepProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start' } });
