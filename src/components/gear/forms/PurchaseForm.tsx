import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice } from '@/components/forms/FormChoice';
import { FormDay } from '@/components/forms/FormDay';
import { FormText } from '@/components/forms/FormText';
import { Card } from '@/components/shared/Card';
import { Txt } from '@/components/shared/Txt';
import { eachText } from '@/core/inventory/costPerRound';
import { purchaseForm } from '@/core/inventory/forms/purchaseForm';
import type { PurchaseValues } from '@/core/inventory/forms/purchaseForm';
import { formatMoney, moneyFor } from '@/core/inventory/money';
import { ammunitionName, joinParts, plural } from '@/core/records/names';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { saveEntry } from '@/services/storage/inventory/saveEntry';
import type { Ammunition, LedgerEntry } from '@/types/gear.types';
import { FormScreen } from './FormScreen';
import { PriceFields } from './PriceFields';

interface Props {
  entry: LedgerEntry;
  ammo: Ammunition;
  isNew: boolean;
}

export function PurchaseForm({ entry, ammo, isNew }: Props): ReactElement {
  const spec = purchaseForm(entry, ammo);
  const form = useRecordForm(spec, (trx, { all }) => saveEntry(trx, entry, all));
  const { control } = form;
  const values = useWatch({ control }) as PurchaseValues;
  const bought = spec.schemaFor(values).safeParse(values).data;
  const units = [
    { value: 'boxes', label: `Boxes of ${ammo.roundsPerBox}` },
    { value: 'rounds', label: 'Rounds' },
  ];
  const inBoxes = values.unit === 'boxes';
  const [newTitle, editTitle] =
    ammo.type === 'handload' ? ['Load a batch', 'Edit batch'] : ['Buy', 'Edit purchase'];
  return (
    <FormScreen
      title={isNew ? newTitle : editTitle}
      form={form}
      deletes={!isNew && { id: entry.id, noun: 'entry' }}
    >
      <Txt look="cardTitle">{ammunitionName(ammo)}</Txt>
      <FormChoice control={control} name="unit" label="Counted in" options={units} />
      <FormText
        key={values.unit}
        control={control}
        name={values.unit}
        label={inBoxes ? 'Boxes' : 'Rounds'}
        inputMode="numeric"
      />
      <PriceFields
        control={control}
        name={inBoxes ? 'boxPrice' : 'totalPrice'}
        label={inBoxes ? 'Price per box' : 'Price in all'}
      />
      <FormDay control={control} name="day" label="Date" />
      <FormText control={control} name="note" label="Note" />
      {bought && (
        <Card>
          <Txt look="strong">
            {joinParts(
              plural(bought.rounds, 'round'),
              formatMoney(moneyFor(bought.price, bought.rounds)) ?? 'no price',
              bought.price && `${eachText(bought.price)} each`,
            )}
          </Txt>
        </Card>
      )}
    </FormScreen>
  );
}
