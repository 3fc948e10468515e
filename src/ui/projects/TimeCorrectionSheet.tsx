import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { correctTimer } from '@/actions/timer';
import type { Project } from '@/core/project';
import { getTotalTimerSeconds, MAX_TIMER_HOURS } from '@/core/timer';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { showToast } from '@/providers/toasts';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { createIntegerSchema } from '../components/fieldSchemas';
import { FormField } from '../components/FormField';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

const TIME_FIELDS = ['hours', 'minutes'] as const;

interface TimeCorrectionSheetProps {
  project: Project;
  onClose: () => void;
}

export function TimeCorrectionSheet({ project, onClose }: TimeCorrectionSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const database = useDatabase();
  const submitOnce = useSubmitGuard();
  const totalMinutes = Math.round(getTotalTimerSeconds(project, database.getNow()) / 60);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        hours: createIntegerSchema(t, 0, MAX_TIMER_HOURS),
        minutes: createIntegerSchema(t, 0, 59),
      }),
    ),
    defaultValues: {
      hours: String(Math.floor(totalMinutes / 60)),
      minutes: String(totalMinutes % 60),
    },
  });
  const { isDirty } = formState;

  function saveTime(seconds: number) {
    const onUndo = correctTimer(database, project.id, seconds);
    onClose();
    showToast({
      message: t('projects.timer.corrected', { time: formatDuration(seconds) }),
      onUndo,
    });
  }

  const submitForm = handleSubmit(({ hours, minutes }) =>
    submitOnce(() => saveTime((hours * 60 + minutes) * 60)),
  );

  return (
    <BottomSheet
      title={t('projects.timer.correct')}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => submitForm()} />}
    >
      <Text variant="secondary">{t('projects.timer.correctHint')}</Text>
      <HStack gap="md" align="flex-start">
        {TIME_FIELDS.map((name) => (
          <VStack key={name} fill>
            <FormField
              control={control}
              name={name}
              label={t(`projects.timer.${name}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </VStack>
        ))}
      </HStack>
    </BottomSheet>
  );
}
