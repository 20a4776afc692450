import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { DayField } from './DayField';
import type { FieldProps } from './Field';
import type { FormBinding } from './FormText';

export function FormDay<Values extends FieldValues, Parsed>({
  control,
  name,
  ...label
}: FormBinding<Values, Parsed> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayField {...label} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
