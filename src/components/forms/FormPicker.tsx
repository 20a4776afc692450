import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '@/components/shared/Segments';
import type { FieldProps } from './Field';
import type { FormBinding } from './FormText';
import { PickerField } from './PickerField';

type Props<Values extends FieldValues, Parsed> = FormBinding<Values, Parsed> &
  FieldProps & { options: readonly Option<unknown>[] };

export function FormPicker<Values extends FieldValues, Parsed>({
  control,
  name,
  ...picker
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField<unknown>
      {...picker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
