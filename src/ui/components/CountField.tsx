import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { TextField, type TextFieldProps } from './TextField';

/** A narrow number field for the `control` of a row, which names it and shows its error. */
export function CountField(props: TextFieldProps) {
  const { hasLargeText } = useLayout();
  return (
    <TextField
      isLabelHidden
      inputMode="numeric"
      selectTextOnFocus
      containerStyle={hasLargeText ? styles.wideField : styles.field}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { width: 88 },
  wideField: { width: 128 },
  input: { textAlign: 'right' },
});
