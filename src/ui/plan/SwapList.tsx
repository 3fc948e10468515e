import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { removeSwap } from '@/actions/swaps';
import type { Colour } from '@/core/colour';
import { isActiveProject, type Project } from '@/core/project';
import type { SwapData } from '@/core/records';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase } from '@/hooks/useDatabase';
import { showToast } from '@/providers/toasts';

import { Bead } from '../colours/Bead';
import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { HStack } from '../components/Stack';

export function SwapBeads({ fromColour, toColour }: { fromColour: Colour; toColour: Colour }) {
  return (
    <HStack gap="xs">
      <Bead colour={fromColour} size={32} />
      <Icon icon={ArrowRight} size={16} color="textSecondary" />
      <Bead colour={toColour} size={32} />
    </HStack>
  );
}

function SwapRow({ project, swap }: { project: Project; swap: SwapData }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const getColour = useColourLookup();
  const fromColour = getColour(swap.fromColourId);
  const toColour = getColour(swap.toColourId);

  function restoreColour() {
    const onUndo = removeSwap(database, project, swap);
    showToast({ message: t('plan.swaps.removed', { code: fromColour.code }), onUndo });
  }

  return (
    <ListRow
      leading={<SwapBeads fromColour={fromColour} toColour={toColour} />}
      title={t('plan.swaps.description', { from: fromColour.code, to: toColour.code })}
      subtitle={t('plan.deltaE', { value: swap.deltaE.toFixed(1) })}
      control={
        isActiveProject(project) && (
          <IconButton
            icon={X}
            label={t('plan.swaps.remove', { code: fromColour.code })}
            onPress={restoreColour}
          />
        )
      }
    />
  );
}

/** The project's swaps. Those of a completed project are a record and cannot be removed. */
export function SwapList({ project }: { project: Project }) {
  const { t } = useTranslation();
  if (project.swaps.length === 0) return null;
  return (
    <Section title={t('plan.swaps.title')}>
      <RowGroup>
        {project.swaps.map((swap) => (
          <SwapRow key={swap.fromColourId} project={project} swap={swap} />
        ))}
      </RowGroup>
    </Section>
  );
}
