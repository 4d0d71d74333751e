import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns true, or the translated reason why `value` is invalid. */
  validate?: (value: string, values: Values) => string | true;
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...textFieldProps
}: FormFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
