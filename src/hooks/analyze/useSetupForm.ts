import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { setupSchema, setupText, withSetup } from '@/core/worksheet/setupForm';
import type { SetupNumbers, SetupText } from '@/core/worksheet/setupForm';
import { useUnits } from '@/hooks/useUnits';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

export type SetupForm = UseFormReturn<SetupText, unknown, SetupNumbers>;

/** Setup's typed fields. The sheet takes them over as soon as they are valid. */
export function useSetupForm(sheet: Worksheet): SetupForm {
  const units = useUnits();
  const schema = useMemo(() => setupSchema(units), [units]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: setupText(sheet, units),
    mode: 'onTouched',
  });
  // A later step may have changed the count.
  const focused = useIsFocused();
  const showSheet = useEffectEvent(() => form.reset(setupText(sheet, units)));
  useEffect(() => {
    if (focused) showSheet();
  }, [focused]);
  const { subscribe } = form;
  const { photoId } = sheet;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          const { data } = schema.safeParse(values);
          if (name && data) changeSheet(photoId, (now) => withSetup(now, data));
        },
      }),
    [photoId, schema, subscribe],
  );
  return form;
}
