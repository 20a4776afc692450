import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/shared/Button';
import { firearmSchema } from '@/types/gear.types';
import { describeError } from '@/utils/errors';

interface Props {
  label: string;
  onAdd: (name: string) => Promise<void>;
}

/** Makes a record from its name alone. The rest can be filled in under Gear. */
export function QuickAdd({ label, onAdd }: Props): ReactElement {
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const [adding, setAdding] = useState(false);
  async function add(): Promise<void> {
    if (adding) return;
    if (!firearmSchema.shape.name.safeParse(name.trim()).success)
      return setError('Enter a name of 1–60 characters');
    setAdding(true);
    await onAdd(name.trim()).catch((failure: unknown) => setError(describeError(failure)));
    setAdding(false);
  }
  return (
    <>
      <TextField
        label={label}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={add}
        returnKeyType="done"
      />
      <Button look="secondary" icon="add" label="Add" onPress={add} />
    </>
  );
}
