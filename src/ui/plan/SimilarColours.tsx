import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { swapColour } from '@/actions/swaps';
import type { Colour } from '@/core/colour';
import { hasPattern, type Project } from '@/core/project';
import { countBeadsToReplace, type SimilarColour } from '@/core/similarColours';
import { selectSimilarColours } from '@/db/selectors/similarColours';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';
import { Section } from '../components/Section';
import { closeScreen } from '../navigation';
import { SimilarColourRow } from './SimilarColourRow';
import { SwapPreview } from './SwapPreview';
import { SwapScopeSheet } from './SwapScopeSheet';

function NoSuggestions(props: { title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Blend} {...props}>
      <Button label={t('common.back')} onPress={closeScreen} />
    </EmptyState>
  );
}

function Suggestions({ project, target }: { project: Project; target: Colour }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const submitOnce = useSubmitGuard();
  const suggestions = useTables((tables) => selectSimilarColours(tables, project, target.id));
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const [pendingSuggestion, setPendingSuggestion] = useState<SimilarColour | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const needed = countBeadsToReplace(project, target.id);
  const isPartlyPlaced = needed < project.plannedUsage[target.id];

  // The swap removes the target from the project, which is no news while the screen slides away.
  if (isClosing) return null;
  if (!needed) {
    return (
      <NoSuggestions
        title={t('plan.similar.unusedTitle', { code: target.code })}
        message={t('plan.similar.unusedMessage')}
      />
    );
  }
  if (suggestions.length === 0) {
    return (
      <NoSuggestions
        title={t('plan.similar.emptyTitle')}
        message={t('plan.similar.emptyMessage', { size: target.beadSizeMm })}
      />
    );
  }

  function closeSuggestions() {
    setIsClosing(true);
    closeScreen();
  }

  function applySwap(substitute: Colour) {
    submitOnce(() => {
      const onUndo = swapColour(database, project, target.id, substitute.id);
      closeSuggestions();
      showToast({
        message: t('plan.swaps.written', { from: target.code, to: substitute.code }),
        onUndo,
      });
    });
  }

  function selectSubstitute(suggestion: SimilarColour) {
    if (isPartlyPlaced) setPendingSuggestion(suggestion);
    else applySwap(suggestion.colour);
  }

  const previewed = suggestions.find(({ colour }) => colour.id === previewedId) ?? suggestions[0];
  return (
    <>
      <SwapPreview grid={project.swappedGrid} fromColour={target} toColour={previewed.colour} />
      <Section
        title={t('plan.similar.section')}
        trailing={t(isPartlyPlaced ? 'plan.similar.unplaced' : 'plan.similar.needed', { needed })}
      >
        <RowGroup>
          {suggestions.map((suggestion) => (
            <SimilarColourRow
              key={suggestion.colour.id}
              target={target}
              suggestion={suggestion}
              isPreviewed={suggestion === previewed}
              onPreview={() => {
                playHaptic('selection');
                setPreviewedId(suggestion.colour.id);
              }}
              onUse={() => selectSubstitute(suggestion)}
            />
          ))}
        </RowGroup>
      </Section>
      {pendingSuggestion && hasPattern(project) && (
        <SwapScopeSheet
          project={project}
          target={target}
          substitute={pendingSuggestion.colour}
          hasTooFewForSwap={pendingSuggestion.hasTooFewForSwap}
          onSwapAll={() => applySwap(pendingSuggestion.colour)}
          onReplaced={closeSuggestions}
          onClose={() => setPendingSuggestion(null)}
        />
      )}
    </>
  );
}

export function SimilarColours({ project, colourId }: { project: Project; colourId: string }) {
  const { t } = useTranslation();
  const target = useColourLookup()(colourId);
  return (
    <Screen header={<Header isModal title={t('plan.similar.title', { code: target.code })} />}>
      <ScrollBody>
        <Suggestions project={project} target={target} />
      </ScrollBody>
    </Screen>
  );
}
