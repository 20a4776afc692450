import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDay } from '@/components/forms/FormDay';
import { FormPicker } from '@/components/forms/FormPicker';
import { FormText } from '@/components/forms/FormText';
import { Txt } from '@/components/shared/Txt';
import { ammoOptions } from '@/core/inventory/ammoOptions';
import { roundsForm } from '@/core/inventory/forms/roundsForm';
import { plural } from '@/core/records/names';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { useGearNames } from '@/hooks/useGearNames';
import { useRecords } from '@/hooks/useRecords';
import { saveEntry } from '@/services/storage/inventory/saveEntry';
import { notify } from '@/stores/promptStore';
import type { LedgerEntry } from '@/types/gear.types';
import { FormScreen } from './FormScreen';

const NONE = { value: null, label: 'None' };

/** Rounds fired without a target, or a count. */
export function RoundsForm({ entry, isNew }: { entry: LedgerEntry; isNew: boolean }): ReactElement {
  const navigation = useNavigation();
  const form = useRecordForm(
    roundsForm(entry, isNew),
    (trx, { all }) => saveEntry(trx, entry, all),
    (short) => {
      navigation.goBack();
      if (short) notify({ message: `The stock was ${plural(short, 'round')} short, and stopped at 0` });
    },
  );
  const { control } = form;
  const names = useGearNames();
  const loads = useRecords('ammunition') ?? [];
  const firearms = (useRecords('firearm') ?? []).filter(
    ({ id, archivedAt }) => !archivedAt || id === entry.firearmId,
  );
  const firearmId = useWatch({ control, name: 'firearmId' });
  const firearm = firearms.find(({ id }) => id === firearmId) ?? null;
  const fired = entry.type === 'fired';
  const [newTitle, editTitle] = fired ? ['Log rounds', 'Edit rounds'] : ['Count', 'Edit count'];
  return (
    <FormScreen
      title={isNew ? newTitle : editTitle}
      form={form}
      deletes={!isNew && { id: entry.id, noun: 'entry' }}
    >
      {fired ? (
        <>
          <FormText
            control={control}
            name="rounds"
            label="Rounds fired"
            inputMode="numeric"
            autoFocus={isNew}
            hint="Only those that are on no saved target."
          />
          <FormPicker
            control={control}
            name="firearmId"
            label="Firearm"
            options={[
              NONE,
              ...firearms.map(({ id, name, caliber }) => ({ value: id, label: name, detail: caliber })),
            ]}
          />
          <FormPicker
            control={control}
            name="ammoId"
            label="Ammunition"
            options={[NONE, ...ammoOptions(loads, firearm, entry.ammoId)]}
          />
        </>
      ) : (
        <>
          <Txt look="cardTitle">{names(entry)}</Txt>
          <FormText
            control={control}
            name="rounds"
            label={entry.ammoId ? 'Rounds counted' : 'Total rounds'}
            inputMode="numeric"
            autoFocus={isNew}
            hint="The count goes on from this figure, whatever came before it."
          />
        </>
      )}
      <FormDay control={control} name="day" label="Date" />
      <FormText control={control} name="note" label="Note" />
    </FormScreen>
  );
}
