import type { ReactElement } from 'react';
import { FieldRow } from '@/components/forms/Field';
import { FormPicker } from '@/components/forms/FormPicker';
import { FormText } from '@/components/forms/FormText';
import { CLICK_VALUES, clickName } from '@/core/inventory/clicks';
import { firearmForm } from '@/core/inventory/forms/firearmForm';
import { gearScales } from '@/core/inventory/gearScales';
import { FIREARM_TYPES, optionsOf } from '@/core/inventory/typeNames';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { useUnits } from '@/hooks/useUnits';
import { saveFirearm } from '@/services/storage/inventory/saveGear';
import type { Firearm } from '@/types/gear.types';
import { CalibreField } from './CalibreField';
import { FormScreen } from './FormScreen';

const CLICKS = [
  { value: '', label: 'Not set' },
  ...CLICK_VALUES.map(clickName).map((name) => ({ value: name, label: name })),
];

export function FirearmForm({ firearm, isNew }: { firearm: Firearm; isNew: boolean }): ReactElement {
  const scales = gearScales(useUnits());
  const form = useRecordForm(firearmForm(firearm, scales), (trx, typed) => saveFirearm(trx, firearm, typed));
  const { control } = form;
  return (
    <FormScreen title={isNew ? 'New firearm' : 'Edit firearm'} form={form}>
      <FormText control={control} name="name" label="Name" />
      <FormPicker control={control} name="type" label="Type" options={optionsOf(FIREARM_TYPES)} />
      <CalibreField control={control} name="caliber" />
      <FormText
        control={control}
        name="totalRounds"
        label="Total rounds"
        inputMode="numeric"
        hint={
          isNew
            ? 'Fired so far. Each target you save adds to it.'
            : 'A change is kept as a count in the history.'
        }
      />
      <FieldRow>
        <FormText control={control} name="make" grow label="Make" />
        <FormText control={control} name="model" grow label="Model" />
      </FieldRow>
      <FieldRow>
        <FormText
          control={control}
          name="barrelLengthIn"
          grow
          label="Barrel length"
          unit={scales.barrel.unit}
          inputMode="decimal"
        />
        <FormText control={control} name="twistRate" grow label="Twist rate" />
      </FieldRow>
      <FormText control={control} name="opticName" label="Optic" />
      <FieldRow>
        <FormPicker control={control} name="click" grow label="Click value" options={CLICKS} />
        <FormText
          control={control}
          name="zeroDistanceYd"
          grow
          label="Zero distance"
          unit={scales.zero.unit}
          inputMode="decimal"
        />
      </FieldRow>
      <FormText control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
