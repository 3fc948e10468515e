import { zodResolver } from '@hookform/resolvers/zod';
import { uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SURFACE_FINISHES } from '@/core/colour';
import { createColourIndex } from '@/core/colourList/colourIndex';
import { normaliseHex } from '@/core/colourSpace';
import { STANDARD_BEAD_SIZES } from '@/core/packaging';
import { selectVisibleColours } from '@/db/selectors/colours';
import { useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { useThemeColors } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { FormField } from '../components/FormField';
import { Header } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { OptionSheet } from '../components/OptionSheet';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';
import { SegmentedControl } from '../components/SegmentedControl';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import {
  createColourFormSchema,
  type ColourFormInput,
  type ColourFormValues,
} from './colourFormSchema';
import { PhotoSampleButton } from './PhotoSampleButton';

interface FieldGroupProps {
  control: Control<ColourFormInput, unknown, ColourFormValues>;
}

function HexCard({ control, onSample }: FieldGroupProps & { onSample: (hex: string) => void }) {
  const { t } = useTranslation();
  const [hexText, surfaceFinish] = useWatch({ control, name: ['hex', 'surfaceFinish'] });
  const placeholderHex = useThemeColors().surfaceMuted;
  return (
    <Card>
      <HStack gap="lg">
        <Bead colour={{ hex: normaliseHex(hexText) ?? placeholderHex, surfaceFinish }} size={76} />
        <VStack fill>
          <FormField
            control={control}
            name="hex"
            label={t('stock.form.hex')}
            placeholder="#RRGGBB"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </VStack>
      </HStack>
      <PhotoSampleButton onSample={onSample} />
    </Card>
  );
}

function BeadTypeFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const { value: beadSizeMm, onChange: setBeadSize } = useController({
    control,
    name: 'beadSizeMm',
  }).field;
  const { value: finish, onChange: setFinish } = useController({
    control,
    name: 'surfaceFinish',
  }).field;
  // An imported colour may have a size of its own.
  const [sizes] = useState(() =>
    uniq([...STANDARD_BEAD_SIZES.map((size) => size.beadSizeMm), beadSizeMm]),
  );
  const [isChoosingFinish, setIsChoosingFinish] = useState(false);
  return (
    <>
      <VStack gap="xs">
        <Text variant="label">{t('stock.form.size')}</Text>
        <SegmentedControl
          label={t('stock.form.size')}
          options={sizes.map((size) => ({ value: size, label: t('stock.beadSize', { size }) }))}
          value={beadSizeMm}
          onChange={setBeadSize}
        />
      </VStack>
      <RowGroup>
        <ListRow
          title={t('stock.form.finish')}
          trailing={t(`colours.finishes.${finish}`)}
          hasChevron
          onPress={() => setIsChoosingFinish(true)}
        />
      </RowGroup>
      {isChoosingFinish && (
        <OptionSheet
          title={t('stock.form.finish')}
          options={SURFACE_FINISHES.map((value) => ({
            value,
            label: t(`colours.finishes.${value}`),
          }))}
          value={finish}
          onChange={setFinish}
          onClose={() => setIsChoosingFinish(false)}
        />
      )}
    </>
  );
}

interface ColourFormProps {
  title: string;
  defaultValues: Omit<ColourFormInput, 'count'>;
  /** Without it the form adds a colour, and also asks for its count. */
  editedColourId?: string;
  isIdentityLocked?: boolean;
  /** Saves the colour and leaves the screen. */
  onSubmit: (values: ColourFormValues) => void;
}

export function ColourForm({
  title,
  defaultValues,
  editedColourId,
  isIdentityLocked = false,
  onSubmit,
}: ColourFormProps) {
  const { t } = useTranslation();
  const colours = useTables(selectVisibleColours);
  const otherColours = useMemo(
    () => createColourIndex(colours.filter(({ id }) => id !== editedColourId)),
    [colours, editedColourId],
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createColourFormSchema(t, otherColours)),
    defaultValues: { ...defaultValues, count: '' },
  });
  const submitOnce = useSubmitGuard();
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) => {
    submitOnce(() => {
      releaseGuard();
      onSubmit(values);
    });
  });
  const identityProps = { control, readOnly: isIdentityLocked, autoCorrect: false };

  return (
    <Screen
      header={<Header isModal title={title} />}
      footer={<Button label={t('common.save')} onPress={() => submitForm()} />}
    >
      <ScrollBody>
        <HexCard
          control={control}
          onSample={(hex) => setValue('hex', hex, { shouldDirty: true, shouldValidate: true })}
        />
        {isIdentityLocked && <Banner message={t('stock.form.identityLocked')} />}
        <HStack gap="md" align="flex-start">
          <VStack fill>
            <FormField
              {...identityProps}
              name="brand"
              dependentName="code"
              label={t('stock.brand')}
              autoCapitalize="words"
            />
          </VStack>
          <VStack fill>
            <FormField
              {...identityProps}
              name="code"
              label={t('stock.form.code')}
              autoCapitalize="characters"
            />
          </VStack>
        </HStack>
        <FormField control={control} name="name" label={t('stock.form.name')} />
        <BeadTypeFields control={control} />
        {editedColourId === undefined && (
          <FormField
            control={control}
            name="count"
            label={t('stock.form.count')}
            inputMode="numeric"
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
