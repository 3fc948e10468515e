import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { confirmDiscard } from '@/providers/confirmations';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface InputSheetProps<Value> extends Pick<
  TextFieldProps,
  'hint' | 'inputMode' | 'placeholder'
> {
  title: string;
  initialText: string;
  schema: ZodType<Value, string>;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

/** Asks for one typed value. */
export function InputSheet<Value>({
  title,
  initialText,
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}: InputSheetProps<Value>) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function submitValue() {
    if (!result.success) return setWasSubmitted(true);
    onClose();
    onSubmit(result.data);
  }

  async function closeSheet() {
    if (text === initialText || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('common.save')} onPress={submitValue} />}
    >
      <TextField
        label={title}
        isLabelHidden
        autoFocus
        selectTextOnFocus
        value={text}
        error={wasSubmitted ? result.error?.issues[0].message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        {...fieldProps}
      />
    </BottomSheet>
  );
}
