import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** A field whose error depends on this one. */
  dependentName?: FieldPath<Input>;
}

/** A `TextField` bound to one string value of a react-hook-form form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
