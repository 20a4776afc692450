import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import type { FormActions } from '@/hooks/gear/useRecordForm';
import { useAction } from '@/hooks/useAction';
import { deleteWithUndo } from '@/stores/deleteWithUndo';

interface Props {
  title: string;
  form: FormActions;
  /** Offers to delete this record, under this noun. */
  deletes?: false | { id: string; noun: string };
  children: ReactNode;
}

export function FormScreen({ title, form, deletes, children }: Props): ReactElement {
  const remove = useAction('Could not delete', async (id: string, noun: string) => {
    await deleteWithUndo([id], `The ${noun} is deleted`);
    form.leave();
  });
  return (
    <Screen
      ground="light"
      title={title}
      footer={<Button label="Save" busy={form.save.busy} onPress={form.save.run} />}
    >
      {children}
      {deletes && (
        <Button
          look="danger"
          icon="delete-outline"
          label={`Delete ${deletes.noun}`}
          onPress={() => remove.run(deletes.id, deletes.noun)}
        />
      )}
    </Screen>
  );
}
