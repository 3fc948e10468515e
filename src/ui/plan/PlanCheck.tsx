import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProject } from '@/actions/projects';
import type { PlanRow } from '@/core/plan';
import { isActiveProject, type Project } from '@/core/project';
import { countBeads } from '@/core/usage';
import { selectPlanRows } from '@/db/selectors/plan';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { SectionedList } from '../components/SectionedList';
import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { openDesign } from '../navigation';
import { PlanRowView } from './PlanRowView';
import { createPlanSections } from './planSections';
import { SwapAllSheet } from './SwapAllSheet';
import { SwapList } from './SwapList';

interface PlanSummaryProps {
  project: Project;
  shortRows: PlanRow[];
  onSwapAll: () => void;
}

function PlanSummary({ project, shortRows, onSwapAll }: PlanSummaryProps) {
  const { t } = useTranslation();
  const { title, plannedUsage } = project;
  const colourCount = Object.keys(plannedUsage).length;
  const beadCount = countBeads(plannedUsage);
  // A shortfall above this project's own need belongs to other projects.
  const lackingCount = sumBy(shortRows, (row) => Math.min(row.shortfall, row.neededCount));
  const isCovered = shortRows.length === 0;
  return (
    <>
      <Card>
        <VStack>
          <Text variant="heading">
            {isCovered
              ? t('plan.check.coveredTitle')
              : t('plan.check.shortTitle', { short: shortRows.length, count: colourCount })}
          </Text>
          <Text variant="secondary">
            {isCovered
              ? t('plan.check.coveredMessage', { count: beadCount, title })
              : t('plan.check.shortMessage', { count: lackingCount, title })}
          </Text>
        </VStack>
        <ProgressBar
          label={t('plan.check.progress')}
          color="success"
          fraction={1 - lackingCount / beadCount}
        />
        {shortRows.length > 1 && isActiveProject(project) && (
          <Button
            variant="secondary"
            isCompact
            icon={ReplaceAll}
            label={t('plan.swapAll.title')}
            onPress={onSwapAll}
          />
        )}
      </Card>
      {!isActiveProject(project) && <Banner message={t('plan.check.completed')} />}
      {isActiveProject(project) && !project.inPlan && (
        <Banner message={t('plan.check.outOfPlan')} />
      )}
    </>
  );
}

function EmptyPlan({ project }: { project: Project }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Grid3x3}
      title={t('plan.check.emptyTitle')}
      message={t('plan.check.emptyMessage')}
    >
      <Button label={t('plan.check.emptyAction')} onPress={() => openDesign(project)} />
    </EmptyState>
  );
}

export function PlanCheck({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const rows = useTables((tables) => selectPlanRows(tables, project));
  const shortRows = rows.filter((row) => row.status !== 'ok');
  const [isSwapping, setIsSwapping] = useState(false);
  const sections = createPlanSections(t, rows, useColourLookup(), (row, showsBrand) => (
    <PlanRowView project={project} row={row} showsBrand={showsBrand} />
  ));

  function addShortages() {
    if (!project.inPlan) updateProject(database, project.id, { inPlan: true });
    router.dismissTo('/shopping');
  }

  return (
    <Screen
      header={<Header title={t('plan.title')} />}
      footer={
        shortRows.length > 0 &&
        isActiveProject(project) && (
          <Button
            icon={ShoppingBasket}
            label={t('plan.check.addShortages')}
            onPress={addShortages}
          />
        )
      }
    >
      <SectionedList
        header={
          rows.length > 0 && (
            <PlanSummary
              project={project}
              shortRows={shortRows}
              onSwapAll={() => setIsSwapping(true)}
            />
          )
        }
        sections={sections}
        footer={<SwapList project={project} />}
        emptyState={<EmptyPlan project={project} />}
      />
      {isSwapping && <SwapAllSheet project={project} onClose={() => setIsSwapping(false)} />}
    </Screen>
  );
}
