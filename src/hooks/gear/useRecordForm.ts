import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { Submission } from '@/core/input/formSpec';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { transact } from '@/services/storage/store';
import type { Db } from '@/services/storage/tables';

export interface FormActions {
  save: Action<[]>;
  /** Goes back without asking about unsaved changes. */
  leave: () => void;
}

/** Checks what was typed, writes it in one transaction and leaves. After a failure the texts stay. */
export function useRecordForm<Values extends FieldValues, Parsed extends object, Result>(
  spec: { initial: Values; schemaFor: (values: Values) => z.ZodType<Parsed, Values> },
  write: (trx: Db, submission: Submission<Parsed>) => Promise<Result>,
  /** In place of going back. */
  goOn?: (result: Result) => void,
): UseFormReturn<Values, unknown, Parsed> & FormActions {
  const navigation = useNavigation();
  const [{ initial, schemaFor }] = useState(spec);
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: (values, context, options) => zodResolver(schemaFor(values))(values, context, options),
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const leave = (): void => {
    release();
    navigation.goBack();
  };
  const save = useAction('Could not save', () =>
    form.handleSubmit(async (all) => {
      const typed = form.getValues();
      const edited = Object.entries(all).filter(
        ([name]) => JSON.stringify(typed[name]) !== JSON.stringify(initial[name]),
      );
      const result = await transact((trx) =>
        write(trx, { all, changed: Object.fromEntries(edited) as Partial<Parsed> }),
      );
      release();
      if (goOn) goOn(result);
      else navigation.goBack();
    })(),
  );
  return { ...form, save, leave };
}
