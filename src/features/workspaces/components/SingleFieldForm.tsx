import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { translateError } from '../../../i18n';
import {
  Button,
  TextField,
  useSheetDiscardGuard,
} from '../../../shared/components/ui';
import type { TextFieldProps } from '../../../shared/components/ui';

interface SingleFieldFormProps {
  fieldProps: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel: string;
  /** A rejection is shown under the field, which keeps its text. */
  onSubmit: (value: string) => Promise<void>;
}

export function SingleFieldForm({
  fieldProps,
  schema,
  initialValue = '',
  submitLabel,
  onSubmit,
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  useSheetDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).catch(error =>
      setError('value', { message: translateError(error) }),
    ),
  );
  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        returnKeyType="done"
        onSubmitEditing={
          formState.isSubmitting ? undefined : () => submitForm()
        }
      />
      <Button
        label={submitLabel}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
