import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/FormText';
import { Txt } from '@/components/shared/Txt';
import { openingForm } from '@/core/inventory/forms/openingForm';
import { ammunitionName } from '@/core/records/names';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { amendRecord } from '@/services/storage/inventory/amendRecord';
import type { Ammunition } from '@/types/gear.types';
import { FormScreen } from './FormScreen';
import { PriceFields } from './PriceFields';

export function OpeningForm({ ammo }: { ammo: Ammunition }): ReactElement {
  const form = useRecordForm(openingForm(ammo), (trx, { all }) => amendRecord(trx, ammo, { opening: all }));
  return (
    <FormScreen title="Opening stock" form={form}>
      <Txt look="cardTitle">{ammunitionName(ammo)}</Txt>
      <FormText
        control={form.control}
        name="rounds"
        label="Rounds"
        inputMode="numeric"
        hint="What you had before everything else in the history."
      />
      <PriceFields control={form.control} name="costPerBox" label="Cost per box" />
    </FormScreen>
  );
}
