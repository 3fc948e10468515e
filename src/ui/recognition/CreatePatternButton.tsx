import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { deriveFileTitle } from '@/core/fileTitle';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import { useRecognitionConfirmation } from '@/hooks/recognition/useRecognitionConfirmation';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { Banner } from '../components/Banner';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { createRequiredTextSchema } from '../components/fieldSchemas';
import { FormField } from '../components/FormField';
import { SwitchRow } from '../components/SwitchRow';

function useProjectForm(fileName: string) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(useDatabase().getNow());
  const title = deriveFileTitle(fileName) ?? t('recognition.confirm.defaultTitle', { date });
  const schema = z.object({
    title: createRequiredTextSchema(t, MAX_TITLE_LENGTH),
    inPlan: z.boolean(),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { title, inPlan: true } });
}

/** Asks for the project's title, then creates it. The form outlives its sheet, so no text is lost. */
export function CreatePatternButton({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit, formState } = useProjectForm(draft.chart.original.fileName ?? '');
  const hasUnsavedInput = formState.isDirty || draft.hasEdits;
  const { isSaving, confirmReview } = useRecognitionConfirmation(draft, hasUnsavedInput);
  const flaggedRowCount = draft.summary.rows.filter((row) => row.isFlagged).length;

  const submitForm = handleSubmit((values) => {
    setIsSheetOpen(false);
    confirmReview(values);
  });

  return (
    <>
      <Button
        label={t('recognition.review.create')}
        disabled={draft.summary.pattern.palette.length === 0}
        isLoading={isSaving}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('recognition.confirm.title')}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('recognition.confirm.submit')} onPress={() => submitForm()} />}
        >
          <FormField
            control={control}
            name="title"
            label={t('recognition.confirm.projectTitle')}
            selectTextOnFocus
            enterKeyHint="done"
          />
          <RowGroup>
            <Controller
              control={control}
              name="inPlan"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  title={t('recognition.confirm.inPlan')}
                  subtitle={t(
                    value ? 'recognition.confirm.inPlanOn' : 'recognition.confirm.inPlanOff',
                  )}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </RowGroup>
          {flaggedRowCount > 0 && (
            <Banner
              tone="warning"
              message={t('recognition.confirm.flaggedRows', { count: flaggedRowCount })}
            />
          )}
        </BottomSheet>
      )}
    </>
  );
}
