import { delay } from 'es-toolkit';
import { useLocales } from 'expo-localization';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mirrorBoardLayout, mirrorGrid } from '@/core/mirror';
import type { CellGrid } from '@/core/pattern';
import type { Language } from '@/core/settings';
import { selectPatternProgress } from '@/db/selectors/patterns';
import { useColourLookup } from '@/hooks/useColours';
import { useTables } from '@/hooks/useDatabase';
import { usePreference } from '@/hooks/usePreference';
import { useMirrorPreference } from '@/hooks/viewer/usePatternPreference';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { getDefaultPaper, PAPER_NAMES } from '@/services/sharing/pdf/pageLayout';
import { createPatternPdf } from '@/services/sharing/pdf/patternPdf';
import { planPrint, type PrintPlan } from '@/services/sharing/pdf/printPlan';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Chip } from '../components/Chip';
import { ListRow } from '../components/ListRow';
import { HStack } from '../components/Stack';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { ShareLayout, type ShareFormProps } from './ShareLayout';

function CreatePdfButton({ plan }: { plan: PrintPlan }) {
  const { t, i18n } = useTranslation();
  const { sharing } = useServices();
  const [isCreating, setIsCreating] = useState(false);

  async function sharePdf(): Promise<void> {
    setIsCreating(true);
    // Lets the spinner render before the pages are drawn.
    await delay(0);
    try {
      await sharing.sharePdf(createPatternPdf(plan, i18n.language as Language));
    } catch {
      showToast({ message: t('sharing.print.failed'), tone: 'error' });
    }
    setIsCreating(false);
  }

  return (
    <Button
      icon={Printer}
      label={t('sharing.print.action')}
      isLoading={isCreating}
      onPress={sharePdf}
    />
  );
}

type PdfFormProps = ShareFormProps & { grid: CellGrid; patternId: string };

export function PdfForm({ grid, patternId, ...layoutProps }: PdfFormProps) {
  const { t } = useTranslation();
  const { title } = layoutProps.project;
  const getColour = useColourLookup();
  const boardLayout = useTables((tables) => selectPatternProgress(tables, patternId));
  const [{ regionCode }] = useLocales();
  const [paper, setPaper] = usePreference('printPaper', getDefaultPaper(regionCode));
  const [isTrueSize, setIsTrueSize] = usePreference('printTrueSize', false);
  const [isMirrored, setIsMirrored] = useMirrorPreference(patternId);
  const plan = planPrint({
    title: isMirrored ? `${title} · ${t('viewer.mirrored')}` : title,
    grid: isMirrored ? mirrorGrid(grid) : grid,
    boardLayout: isMirrored ? mirrorBoardLayout(boardLayout, grid.cols) : boardLayout,
    getColour,
    paper,
    isTrueSize,
  });

  if (typeof plan === 'string') {
    return (
      <ShareLayout {...layoutProps} footer={null}>
        <Banner tone="warning" message={t(`sharing.print.${plan}`)} />
      </ShareLayout>
    );
  }
  const isTiled = plan.tiles.length > plan.boards.length;
  return (
    <ShareLayout {...layoutProps} footer={<CreatePdfButton plan={plan} />}>
      <Text variant="secondary">{t('sharing.print.description')}</Text>
      <RowGroup>
        <ListRow
          title={t('sharing.pdf.boards', {
            count: plan.boards.length,
            size: boardLayout.boardSize,
          })}
          subtitle={
            isTiled
              ? t('sharing.print.tiled', { total: plan.tiles.length })
              : t('sharing.print.boardsHint')
          }
        />
        <ListRow
          title={t('sharing.print.paper')}
          control={
            <HStack gap="sm">
              {PAPER_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={t(`sharing.print.papers.${name}`)}
                  isSelected={name === paper}
                  onPress={() => setPaper(name)}
                />
              ))}
            </HStack>
          }
        />
        <SwitchRow
          title={t('sharing.print.trueSize')}
          subtitle={t('sharing.print.trueSizeHint', { pitch: plan.pegPitch })}
          value={isTrueSize}
          onChange={setIsTrueSize}
        />
        <SwitchRow
          title={t('viewer.mirrored')}
          subtitle={t('viewer.menu.mirrorDescription')}
          value={isMirrored}
          onChange={setIsMirrored}
        />
      </RowGroup>
      {isTrueSize && <Banner icon={Ruler} message={t('sharing.print.trueSizeAdvice')} />}
    </ShareLayout>
  );
}
