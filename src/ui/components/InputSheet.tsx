import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import type { ZodType } from 'zod';

import { useSubmitGuard } from '@/hooks/useSubmitGuard';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

/** Android shows no keyboard for a field that is focused before the sheet's window is. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 200 : 0;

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
  const submitOnce = useSubmitGuard();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const result = schema.safeParse(text);

  // With `autoFocus`, iOS ignores `selectTextOnFocus`, so typing would append to `initialText`.
  useEffect(() => {
    const timeout = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function submitValue() {
    if (!result.success) return setWasSubmitted(true);
    submitOnce(() => {
      onClose();
      onSubmit(result.data);
    });
  }

  return (
    <BottomSheet
      title={title}
      hasUnsavedInput={text !== initialText}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitValue} />}
    >
      <TextField
        ref={inputRef}
        label={title}
        isLabelHidden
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
