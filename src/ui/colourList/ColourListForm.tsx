import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { formatListLine } from '@/core/colourList/formatColourList';
import type { ColourCount, ColourList } from '@/core/colourList/types';
import { MAX_PROJECT_COLOUR_COUNT, MAX_TITLE_LENGTH } from '@/core/limits';
import { selectBrands } from '@/db/selectors/stockEntries';
import { useColourList } from '@/hooks/stock/useColourList';
import { useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { Button } from '../components/Button';
import { createRequiredTextSchema } from '../components/fieldSchemas';
import { FormField } from '../components/FormField';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ColourListPreview } from './ColourListPreview';
import { DefaultBrandField } from './DefaultBrandField';
import { appendLines, ListTextField } from './ListTextField';
import { PickColourButton } from './PickColourButton';

function getListError(t: TFunction, { entries, problems }: ColourList): string | undefined {
  if (problems.length > 0) return t('plan.colourList.hasProblems');
  if (!entries.some(({ count }) => count > 0)) return t('plan.colourList.empty');
  const max = MAX_PROJECT_COLOUR_COUNT;
  return entries.length > max ? t('plan.colourList.tooManyColours', { max }) : undefined;
}

export interface ColourListSubmission {
  title: string;
  list: ColourList;
  /** Lets the screen close without a question. Call it once the list is saved. */
  releaseGuard(): void;
}

interface ColourListFormProps {
  /** Without it, the form creates a project. */
  savedList?: { title: string; entries: ColourCount[] };
  onSubmit: (submission: ColourListSubmission) => void;
}

/** The title and the colours of a project that has no pattern. */
export function ColourListForm({ savedList, onSubmit }: ColourListFormProps) {
  const { t } = useTranslation();
  const [defaultBrand] = useTables(selectBrands);
  const savedEntries = savedList?.entries ?? [];
  const [brand, setBrand] = useState(savedEntries.at(0)?.colour.brand || defaultBrand);
  const [initialText] = useState(() =>
    savedEntries.map((entry) => formatListLine(entry, brand)).join('\n'),
  );
  const [text, setText] = useState(initialText);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ title: createRequiredTextSchema(t, MAX_TITLE_LENGTH) })),
    values: { title: savedList?.title ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty || text !== initialText);
  const list = useColourList(text, brand);
  const listError = getListError(t, list);
  const submitForm = handleSubmit(({ title }) => {
    if (!listError) onSubmit({ title, list, releaseGuard });
  });

  return (
    <Screen
      header={
        <Header
          isModal={savedList !== undefined}
          title={t(savedList ? 'plan.colourList.editTitle' : 'plan.colourList.newTitle')}
        />
      }
      footer={
        <Button
          label={t(savedList ? 'common.save' : 'plan.colourList.create')}
          onPress={() => submitForm()}
        />
      }
    >
      <ColourListPreview list={list}>
        <FormField control={control} name="title" label={t('plan.colourList.projectTitle')} />
        <DefaultBrandField value={brand} onChange={setBrand} />
        <ListTextField
          label={t('plan.colourList.list')}
          brand={brand}
          value={text}
          error={formState.isSubmitted ? listError : undefined}
          onChange={setText}
          action={
            <PickColourButton
              brand={brand}
              onPick={(entry) => setText(appendLines(text, formatListLine(entry, brand)))}
            />
          }
        />
      </ColourListPreview>
    </Screen>
  );
}
