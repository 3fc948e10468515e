import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createCellGrid } from '@/core/pattern';
import type { ProjectStatus } from '@/core/project';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PatternPreview } from '../patterns/PatternPreview';

const HEART_ROWS = [
  '.................',
  '.....rr...rr.....',
  '....rppr.rrrd..y.',
  '....rprrrrrrd....',
  '.b..rrrrrrrrd....',
  '.....rrrrrrd.....',
  '......rrrrd...b..',
  '...y...rrd.......',
  '........d........',
  '.................',
];
const HEART_HEX_VALUES: Partial<Record<string, string>> = {
  r: '#F0424B',
  p: '#FFB3BA',
  d: '#B3202F',
  y: '#FFC93C',
  b: '#2BA8E0',
};
/** Its palette holds hex values instead of colour ids. */
const HEART_GRID = createCellGrid(
  HEART_ROWS[0].length,
  HEART_ROWS.length,
  [...HEART_ROWS.join('')].map((symbol) => HEART_HEX_VALUES[symbol] ?? null),
);
const getHeartColour = (hex: string) => ({ hex });

const STATUS_ICONS = { paused: Pause, completed: CircleCheck };

export function NoProjectsState({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  const texts = {
    title: t(`projects.empty.${status}.title`),
    message: t(`projects.empty.${status}.message`),
  };
  if (status !== 'inProgress') return <EmptyState icon={STATUS_ICONS[status]} {...texts} />;
  return (
    <EmptyState
      illustration={
        <PatternPreview
          grid={HEART_GRID}
          getColour={getHeartColour}
          variant="large"
          style={styles.illustration}
        />
      }
      {...texts}
    >
      <Button label={t('projects.empty.action')} onPress={() => router.push('/project/new')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ illustration: { height: 184 } });
