import { useState } from 'react';
import type { ReactElement } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { typedLength } from '@/core/input/typedLength';
import { mayFit } from '@/core/inventory/ammoOptions';
import { bulletDiameterOf } from '@/core/inventory/calibres';
import { blankAmmunition, blankFirearm } from '@/core/records/blanks';
import { withAmmunition } from '@/core/worksheet/setupForm';
import { NONE, useGearChoices } from '@/hooks/analyze/useGearChoices';
import { useLastTargets } from '@/hooks/analyze/useLastTargets';
import type { SetupForm } from '@/hooks/analyze/useSetupForm';
import { useUnits } from '@/hooks/useUnits';
import { newId } from '@/services/ids/newId';
import { saveRecords } from '@/services/storage/records';
import { transact } from '@/services/storage/store';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Ammunition, Firearm } from '@/types/gear.types';
import type { Worksheet } from '@/types/target.types';
import { QuickAdd } from './QuickAdd';

export function GearFields({ sheet, form }: { sheet: Worksheet; form: SetupForm }): ReactElement {
  const { photoId, firearmId, ammoId } = sheet;
  const units = useUnits();
  const { firearms, ammunition, firearmOptions, ammoOptionsWith } = useGearChoices(firearmId);
  const lastTargets = useLastTargets(firearms);
  const [ammoSettled, setAmmoSettled] = useState(sheet.progress.setupConfirmed);

  function takeDiameter(inches: number | null): void {
    if (inches)
      form.setValue('bulletDiameter', typedLength(inches, units), {
        shouldValidate: true,
        shouldDirty: true,
      });
  }

  function takeAmmunition(id: string | null): void {
    changeSheet(photoId, (now) => withAmmunition(now, id));
    const ammo = ammunition.find((one) => one.id === id);
    takeDiameter(ammo?.bulletDiameterIn ?? bulletDiameterOf(ammo?.caliber ?? ''));
  }

  function chooseAmmunition(id: string | null): void {
    setAmmoSettled(true);
    takeAmmunition(id);
  }

  /** Ammunition left over from another firearm would have this one's rounds taken from its stock. */
  function chooseFirearm(id: string | null): void {
    if (id === firearmId) return;
    changeSheet(photoId, (now) => ({ ...now, firearmId: id }));
    const firearm = firearms.find((one) => one.id === id);
    if (!firearm) return;
    const present = ammunition.find((one) => one.id === ammoId);
    const fits = present !== undefined && mayFit(present, firearm);
    takeDiameter(bulletDiameterOf(firearm.caliber));
    if (fits && ammoSettled) return;
    const last = lastTargets.find((target) => target.firearmId === id);
    const usual = ammunition.find((one) => one.id === last?.ammoId && !one.archivedAt);
    if (last || !fits) takeAmmunition(usual?.id ?? null);
    takeDiameter(last?.bulletDiameterIn ?? null);
  }

  const adder = (
    label: string,
    make: (id: string, name: string) => Firearm | Ammunition,
    choose: (id: string) => void,
  ) =>
    function Adder(close: () => void): ReactElement {
      async function add(name: string): Promise<void> {
        const record = make(newId(), name);
        await transact((trx) => saveRecords(trx, [record]));
        choose(record.id);
        close();
      }
      return <QuickAdd label={label} onAdd={add} />;
    };

  return (
    <>
      <PickerField
        label="Firearm"
        placeholder={NONE.label}
        options={firearmOptions}
        value={firearmId}
        onChange={chooseFirearm}
        footer={adder('New firearm', blankFirearm, chooseFirearm)}
      />
      <PickerField
        label="Ammunition"
        placeholder={NONE.label}
        options={ammoOptionsWith(ammoId)}
        value={ammoId}
        onChange={chooseAmmunition}
        footer={adder('New ammunition', blankAmmunition, chooseAmmunition)}
      />
    </>
  );
}
