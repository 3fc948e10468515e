import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeductionPreview } from '@/core/completion';
import { MAX_PROJECT_COLOUR_COUNT } from '@/core/limits';
import type { Project } from '@/core/project';
import { countBeads } from '@/core/usage';
import { useColourLookup } from '@/hooks/useColours';
import { spacing } from '@/theme/tokens';

import { ColourPickerSheet } from '../colours/ColourPickerSheet';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CardSegment, RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ListBody } from '../components/ScreenBody';
import { SectionHeader } from '../components/Section';
import { VStack } from '../components/Stack';
import { SwitchRow } from '../components/SwitchRow';
import { CompletionRow } from './CompletionRow';
import { useCompletionForm } from './useCompletionForm';

/** Completes a project, or corrects the usage of a completed one. */
export function CompletionForm({ project }: { project: Project }) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const form = useCompletionForm(project);
  const listRef = useRef<FlashListRef<DeductionPreview>>(null);
  const [isAddingColour, setIsAddingColour] = useState(false);
  // Fixed at mount, so that the texts do not change while the screen closes.
  const [isCorrection] = useState(project.completion !== null);
  const title = t(isCorrection ? 'projects.complete.correctTitle' : 'projects.complete.title');
  const firstRow = form.rows.at(0);

  const submitForm = () =>
    form.submitForm((index) => listRef.current?.scrollToIndex({ index, animated: true }));

  const listHeader = (
    <VStack gap="md">
      <RowGroup>
        <SwitchRow
          title={t('projects.complete.deduct')}
          subtitle={t('projects.complete.deductHint')}
          value={form.deductsStock}
          onChange={form.setDeductsStock}
        />
      </RowGroup>
      <SectionHeader
        title={t('projects.complete.used')}
        trailing={t('common.beadCount', { count: countBeads(form.typedUsage) })}
      />
    </VStack>
  );
  const footer = (
    <>
      {form.deficitRows.length > 0 && (
        <Banner
          tone="warning"
          message={t('projects.complete.deficitWarning', { count: form.deficitRows.length })}
        />
      )}
      <Button label={isCorrection ? t('common.save') : title} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<Header isModal title={title} subtitle={project.title} />} footer={footer}>
      <ListBody
        ref={listRef}
        data={form.rows}
        keyExtractor={(row) => row.colourId}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <Button
            variant="secondary"
            icon={Plus}
            label={t('projects.complete.addColour')}
            disabled={form.rows.length >= MAX_PROJECT_COLOUR_COUNT}
            style={styles.addButton}
            onPress={() => setIsAddingColour(true)}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === form.rows.length - 1}>
            <CompletionRow
              // A recycled row must not keep the focus of another colour's field.
              key={item.colourId}
              control={form.control}
              plannedCount={project.plannedUsage[item.colourId] ?? 0}
              {...item}
            />
          </CardSegment>
        )}
      />
      {isAddingColour && (
        <ColourPickerSheet
          title={t('projects.complete.addColour')}
          initialBrand={firstRow && getColour(firstRow.colourId).brand}
          onSelect={(colour) => form.addColour(colour.id)}
          onClose={() => setIsAddingColour(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { marginTop: spacing.md } });
