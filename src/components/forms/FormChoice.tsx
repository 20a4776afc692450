import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { Segments } from '@/components/shared/Segments';
import type { Option } from '@/components/shared/Segments';
import { Field } from './Field';
import type { FieldProps } from './Field';
import type { FormBinding } from './FormText';

export function FormChoice<Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  ...label
}: FormBinding<Values, Parsed> & FieldProps & { options: readonly Option<unknown>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...label} error={fieldState.error?.message}>
      <Segments<unknown>
        label={label.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
