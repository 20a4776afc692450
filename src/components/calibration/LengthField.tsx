import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { KNOWN_LENGTH_IN } from '@/constants/limits';
import { typedInches, typedLength } from '@/core/input/typedLength';
import { lengthUnit } from '@/core/measure/formatting';
import { useUnits } from '@/hooks/useUnits';

interface Props {
  label: string;
  /** Only its first value is read: from then on the field holds what is typed. */
  inches: number | null;
  /** Null while the text is not a valid length. */
  onChange: (inches: number | null) => void;
  onSubmit?: () => void;
  grow?: boolean;
}

export function LengthField({ inches, onChange, onSubmit, ...field }: Props): ReactElement {
  const units = useUnits();
  const [text, setText] = useState(() => typedLength(inches, units));
  const schema = typedInches(KNOWN_LENGTH_IN, units);
  // "0" and "0." are on the way to "0.5".
  const unfinished = /^\s*0?[.,]?$/.test(text);
  return (
    <TextField
      {...field}
      inputMode="decimal"
      returnKeyType="done"
      unit={lengthUnit(units)}
      value={text}
      error={unfinished ? undefined : schema.safeParse(text).error?.issues[0]?.message}
      onChangeText={(typed) => {
        setText(typed);
        onChange(schema.safeParse(typed).data ?? null);
      }}
      onSubmitEditing={onSubmit}
    />
  );
}
