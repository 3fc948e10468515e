import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { completeProject, createCompletion } from '@/actions/completion';
import { listUsageColourIds, previewDeductions } from '@/core/completion';
import { MAX_BEAD_COUNT } from '@/core/limits';
import type { Project } from '@/core/project';
import { createUsage } from '@/core/usage';
import { selectLedgers } from '@/db/selectors/stock';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';

import { createIntegerSchema } from '../components/fieldSchemas';
import { closeScreen } from '../navigation';

function getDefaultValues(project: Project) {
  const usage = project.completion?.actualUsage ?? project.plannedUsage;
  const colourIds = listUsageColourIds(project);
  return {
    counts: Object.fromEntries(
      colourIds.map((colourId) => [colourId, String(usage[colourId] ?? 0)]),
    ),
    deductsStock: project.completion?.deductsStock ?? true,
  };
}

/** The actual usage of a project, with its effect on stock as the user types. */
export function useCompletionForm(project: Project) {
  const { t } = useTranslation();
  const database = useDatabase();
  const ledgers = useTables(selectLedgers);
  const countSchema = createIntegerSchema(t, 0, MAX_BEAD_COUNT);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({ counts: z.record(z.string(), countSchema), deductsStock: z.boolean() }),
    ),
    // Counts that the user has not edited follow a change of the plan on another device.
    values: getDefaultValues(project),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    mode: 'onTouched',
  });
  const submitOnce = useSubmitGuard();
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);
  const [countTexts, deductsStock] = useWatch({ control, name: ['counts', 'deductsStock'] });

  const typedUsage = mapValues(countTexts, (text) => countSchema.safeParse(text).data ?? 0);
  const rows = previewDeductions(
    ledgers,
    createCompletion(database, project, { actualUsage: typedUsage, deductsStock }),
  );
  const deficitRows = rows.filter(({ deficit }) => deficit > 0);

  function saveCompletion() {
    const actualUsage = createUsage(Object.entries(typedUsage));
    const onUndo = completeProject(database, project, { actualUsage, deductsStock });
    const outcome = project.completion ? 'corrected' : 'completed';
    const count = deficitRows.length;
    releaseDiscardGuard();
    closeScreen();
    showToast(
      count > 0
        ? {
            message: t(`projects.complete.${outcome}WithDeficit`, { count }),
            tone: 'warning',
            onUndo,
          }
        : { message: t(`projects.complete.${outcome}`), onUndo },
    );
  }

  /** Saves and closes, or reports the index of the first row whose count is invalid. */
  function submitForm(onInvalidRow: (rowIndex: number) => void): Promise<unknown> {
    return handleSubmit(
      () => submitOnce(saveCompletion),
      (errors) => onInvalidRow(rows.findIndex(({ colourId }) => errors.counts?.[colourId])),
    )();
  }

  return {
    control,
    rows,
    deficitRows,
    typedUsage,
    deductsStock,
    submitForm,
    setDeductsStock: (value: boolean) => setValue('deductsStock', value, { shouldDirty: true }),
    addColour: (colourId: string) =>
      setValue(`counts.${colourId}`, countTexts[colourId] ?? '0', { shouldDirty: true }),
  };
}

export type CompletionFormControl = ReturnType<typeof useCompletionForm>['control'];
