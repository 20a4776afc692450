import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FieldRow } from '@/components/forms/Field';
import { FormText } from '@/components/forms/FormText';
import type { FormBinding } from '@/components/forms/FormText';
import type { TextFieldProps } from '@/components/forms/TextField';

type Values = FieldValues & { currency: string };

/** An amount beside the form's `currency` field. */
export function PriceFields<Typed extends Values, Parsed>(
  amount: FormBinding<Typed, Parsed> & TextFieldProps,
): ReactElement {
  return (
    <FieldRow>
      <FormText key={amount.name} {...amount} grow inputMode="decimal" />
      <FormText
        control={amount.control}
        name={'currency' as FieldPath<Typed>}
        grow
        label="Currency"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FieldRow>
  );
}
