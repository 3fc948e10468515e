import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { swapColours } from '@/actions/swaps';
import type { CellGrid } from '@/core/pattern';
import type { Project } from '@/core/project';
import type { Substitution } from '@/core/similarColours';
import { selectSubstitutions } from '@/db/selectors/similarColours';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { CheckMark } from '../components/CheckMark';
import { ListRow } from '../components/ListRow';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { PatternPreview } from '../patterns/PatternPreview';
import { SwapBeads } from './SwapList';

interface SubstitutionRowProps extends Substitution {
  isChecked: boolean;
  onPress: () => void;
}

function SubstitutionRow({ target, substitute, isChecked, onPress }: SubstitutionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<SwapBeads fromColour={target} toColour={substitute.colour} />}
      title={t('plan.swaps.description', { from: target.code, to: substitute.colour.code })}
      subtitle={`${substitute.colour.brand} · ${t('plan.deltaE', { value: substitute.deltaE.toFixed(1) })}`}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}

function BeforeAndAfter({
  grid,
  substituteIds,
}: {
  grid: CellGrid;
  substituteIds: Record<string, string>;
}) {
  const getColour = useColourLookup();
  const getSubstitute = (colourId: string) => getColour(substituteIds[colourId] ?? colourId);
  return (
    <HStack gap="md">
      <PatternPreview grid={grid} getColour={getColour} style={styles.preview} />
      <PatternPreview grid={grid} getColour={getSubstitute} style={styles.preview} />
    </HStack>
  );
}

/** Swaps any of the project's short colours for their nearest stocked ones, in one action. */
export function SwapAllSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const submitOnce = useSubmitGuard();
  const substitutions = useTables((tables) => selectSubstitutions(tables, project));
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const substituteIds = Object.fromEntries(
    substitutions
      .filter(({ target }) => !uncheckedIds.includes(target.id))
      .map(({ target, substitute }) => [target.id, substitute.colour.id]),
  );
  const count = Object.keys(substituteIds).length;

  function applySwaps() {
    const onUndo = swapColours(database, project, substituteIds);
    onClose();
    showToast({ message: t('plan.swapAll.done', { count }), onUndo });
  }

  if (substitutions.length === 0) {
    return (
      <BottomSheet title={t('plan.swapAll.title')} onClose={onClose}>
        <Text color="textSecondary">{t('plan.swapAll.none')}</Text>
      </BottomSheet>
    );
  }

  const rows = createSectionRows({
    key: 'substitutions',
    title: t('plan.similar.section'),
    items: substitutions,
    renderItem: (substitution) => (
      <SubstitutionRow
        {...substitution}
        isChecked={substitution.target.id in substituteIds}
        onPress={() => {
          playHaptic('selection');
          setUncheckedIds(xor(uncheckedIds, [substitution.target.id]));
        }}
      />
    ),
  });
  return (
    <BottomSheet
      isFullHeight
      title={t('plan.swapAll.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('plan.swapAll.submit', { count })}
          disabled={count === 0}
          onPress={() => submitOnce(applySwaps)}
        />
      }
    >
      <SectionedList
        header={
          project.swappedGrid && (
            <BeforeAndAfter grid={project.swappedGrid} substituteIds={substituteIds} />
          )
        }
        sections={[rows]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, aspectRatio: 1 } });
