import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { checkRulerSchema, type RulerUnit } from '@/core/sheets/checkRuler';
import { useUnits } from '@/hooks/useUnits';
import { changeSettings } from '@/stores/settingsStore';

interface CheckRuler {
  control: Control<z.input<typeof checkRulerSchema>, unknown, z.output<typeof checkRulerSchema>>;
  unit: RulerUnit;
  save: () => void;
}

export function useCheckRuler(onSaved: () => void): CheckRuler {
  const { metric } = useUnits();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checkRulerSchema),
    defaultValues: { measured: '', unit: metric ? ('cm' as const) : ('in' as const) },
  });
  const save = handleSubmit(({ printScale }) => {
    changeSettings({ printScale, printScaleConfirmedIn: null });
    onSaved();
  });
  return { control, unit: useWatch({ control, name: 'unit' }), save: () => void save() };
}
