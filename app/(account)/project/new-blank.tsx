import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { createProject } from '@/actions/projects';
import { MAX_PATTERN_SIZE, MAX_TITLE_LENGTH } from '@/core/limits';
import { createBlankCellGrid } from '@/core/pattern';
import { STANDARD_BOARD_SIZES } from '@/core/settings';
import { selectSettings } from '@/db/selectors/settings';
import { useProjectLimitGuard } from '@/hooks/billing/useEntitlement';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Chip } from '@/ui/components/Chip';
import { createIntegerSchema, createRequiredTextSchema } from '@/ui/components/fieldSchemas';
import { FormField } from '@/ui/components/FormField';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Section } from '@/ui/components/Section';
import { HStack, VStack } from '@/ui/components/Stack';
import { Text } from '@/ui/components/Text';

const SIZE_FIELDS = ['cols', 'rows'] as const;

export default function NewBlankProjectScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const runWithinProjectLimit = useProjectLimitGuard();
  const defaultSize = String(useTables(selectSettings).defaultBoardSize);
  const sizeSchema = createIntegerSchema(t, 1, MAX_PATTERN_SIZE);
  const titleSchema = createRequiredTextSchema(t, MAX_TITLE_LENGTH);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ title: titleSchema, cols: sizeSchema, rows: sizeSchema })),
    defaultValues: { title: '', cols: defaultSize, rows: defaultSize },
  });
  const sizeTexts = useWatch({ control, name: SIZE_FIELDS });
  const submitOnce = useSubmitGuard();
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);

  function saveProject(title: string, cols: number, rows: number) {
    const projectId = createProject(database, { title, pattern: createBlankCellGrid(cols, rows) });
    releaseDiscardGuard();
    router.replace(`/project/${projectId}`);
    router.push(`/project/${projectId}/pattern`);
  }

  const submitForm = handleSubmit(({ title, cols, rows }) =>
    runWithinProjectLimit(() => submitOnce(() => saveProject(title, cols, rows))),
  );

  function setSquareSize(size: number) {
    for (const name of SIZE_FIELDS) setValue(name, String(size), { shouldValidate: true });
  }

  return (
    <Screen
      header={<Header title={t('projects.new.blank.title')} />}
      footer={<Button label={t('projects.blank.create')} onPress={() => submitForm()} />}
    >
      <ScrollBody>
        <FormField
          control={control}
          name="title"
          label={t('projects.titleLabel')}
          placeholder={t('projects.blank.titlePlaceholder')}
          autoFocus
        />
        <Section title={t('projects.blank.size')}>
          <Card>
            <HStack gap="md" align="flex-start">
              {SIZE_FIELDS.map((name) => (
                <VStack key={name} fill>
                  <FormField
                    control={control}
                    name={name}
                    label={t(`projects.blank.${name}`)}
                    inputMode="numeric"
                    selectTextOnFocus
                  />
                </VStack>
              ))}
            </HStack>
            <HStack gap="md" wrap>
              {STANDARD_BOARD_SIZES.map((size) => (
                <Chip
                  key={size}
                  label={`${size} × ${size}`}
                  isSelected={sizeTexts.every((text) => text === String(size))}
                  onPress={() => setSquareSize(size)}
                />
              ))}
            </HStack>
            <Text variant="secondary">{t('projects.blank.hint', { max: MAX_PATTERN_SIZE })}</Text>
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
