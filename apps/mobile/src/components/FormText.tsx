import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
}

/** The props that tie a text field, or a date field, to a form. */
export function useFormText<Values extends FieldValues>({ control, name }: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & TextFieldProps) {
  return <TextField {...useFormText({ control, name })} {...props} />;
}

/** A list's error may be about the whole list or about one item in it. */
export function firstMessage(error: unknown): string | undefined {
  const errors = [error].flat() as (
    { message?: string; root?: { message?: string } } | undefined
  )[];
  return errors.map((one) => one?.message ?? one?.root?.message).find(Boolean);
}
