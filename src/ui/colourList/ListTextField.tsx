import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectVisibleColours } from '@/db/selectors/colours';
import { useTables } from '@/hooks/useDatabase';
import { showToast } from '@/providers/toasts';

import { Button } from '../components/Button';
import { HStack } from '../components/Stack';
import { TextField } from '../components/TextField';

export function appendLines(text: string, lines: string): string {
  return [text.trimEnd(), lines].filter(Boolean).join('\n');
}

interface ListTextFieldProps {
  label: string;
  /** Supplies the codes of the example. */
  brand: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
  /** A button beside Paste. */
  action: ReactNode;
}

/** The field in which a list of colours and counts is typed or pasted. */
export function ListTextField({
  label,
  brand,
  value,
  error,
  onChange,
  action,
}: ListTextFieldProps) {
  const { t } = useTranslation();
  const [first, second = first, third = first] = useTables(selectVisibleColours)
    .filter((colour) => colour.brand === brand)
    .map(({ code }) => code);

  async function pasteText() {
    // A denied clipboard reads as empty on iOS and rejects elsewhere.
    const pastedText = await getStringAsync().catch(() => '');
    if (pastedText) onChange(appendLines(value, pastedText));
    else showToast({ tone: 'warning', message: t('stockImport.clipboardEmpty') });
  }

  return (
    <>
      <TextField
        label={label}
        hint={t('stockImport.textHint')}
        placeholder={t('stockImport.placeholder', { first, second, third })}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={onChange}
        style={styles.input}
      />
      <HStack gap="sm" wrap>
        <Button
          variant="secondary"
          isCompact
          icon={ClipboardPaste}
          label={t('stockImport.paste')}
          onPress={pasteText}
        />
        {action}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 148 } });
