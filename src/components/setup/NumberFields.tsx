import { useState } from 'react';
import type { ReactElement } from 'react';
import { FieldRow } from '@/components/forms/Field';
import { FormChoice } from '@/components/forms/FormChoice';
import { FormText } from '@/components/forms/FormText';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import { IconButton } from '@/components/shared/IconButton';
import { typedLength } from '@/core/input/typedLength';
import { CALIBRES } from '@/core/inventory/calibres';
import { lengthUnit } from '@/core/measure/formatting';
import type { SetupForm } from '@/hooks/analyze/useSetupForm';
import { useUnits } from '@/hooks/useUnits';

const DISTANCE_UNITS = [
  { value: 'yd', label: 'yd' },
  { value: 'm', label: 'm' },
];

export function NumberFields({ form, perBull }: { form: SetupForm; perBull: boolean }): ReactElement {
  const { control, setValue } = form;
  const units = useUnits();
  const [choosing, setChoosing] = useState(false);
  const calibres = CALIBRES.map(({ name, bulletDiameterIn }) => {
    const value = typedLength(bulletDiameterIn, units);
    return { value, label: name, detail: `${value} ${lengthUnit(units)}` };
  });
  return (
    <>
      <FieldRow>
        <FormText grow control={control} name="distance" label="Distance" inputMode="decimal" />
        <FormChoice grow control={control} name="distanceUnit" label="Unit" options={DISTANCE_UNITS} />
      </FieldRow>
      <FieldRow>
        <FormText
          grow
          control={control}
          name="bulletDiameter"
          label={`Bullet diameter (${lengthUnit(units)})`}
          inputMode="decimal"
          action={<IconButton icon="list" label="Choose a calibre" onPress={() => setChoosing(true)} />}
        />
        <FormText
          grow
          control={control}
          name="shotsFired"
          label={perBull ? 'Shots per bull' : 'Shots fired'}
          inputMode="numeric"
        />
      </FieldRow>
      {choosing && (
        <OptionsDialog
          title="Calibre"
          options={calibres}
          onPick={(diameter) =>
            setValue('bulletDiameter', diameter, { shouldValidate: true, shouldDirty: true })
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
