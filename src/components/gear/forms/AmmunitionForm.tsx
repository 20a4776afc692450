import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/forms/Field';
import { FormChoice } from '@/components/forms/FormChoice';
import { FormText } from '@/components/forms/FormText';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { shownIn } from '@/core/input/scales';
import { bulletDiameterOf } from '@/core/inventory/calibres';
import { ammunitionForm } from '@/core/inventory/forms/ammunitionForm';
import { gearScales } from '@/core/inventory/gearScales';
import { AMMUNITION_TYPES, optionsOf } from '@/core/inventory/typeNames';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { useUnits } from '@/hooks/useUnits';
import { saveAmmunition } from '@/services/storage/inventory/saveGear';
import type { Ammunition } from '@/types/gear.types';
import { CalibreField } from './CalibreField';
import { FormScreen } from './FormScreen';
import { PriceFields } from './PriceFields';
import { RecipeFields } from './RecipeFields';

interface Props {
  ammo: Ammunition;
  isNew: boolean;
  goOn?: () => void;
}

export function AmmunitionForm({ ammo, isNew, goOn }: Props): ReactElement {
  const units = useUnits();
  const { bullet } = gearScales(units);
  const form = useRecordForm(
    ammunitionForm(ammo, units),
    (trx, typed) => saveAmmunition(trx, ammo, typed),
    goOn,
  );
  const { control } = form;
  const [type, caliber] = useWatch({ control, name: ['type', 'caliber'] });
  return (
    <FormScreen title={isNew ? 'New ammunition' : 'Edit ammunition'} form={form}>
      <FormText control={control} name="name" label="Name" />
      <FormChoice control={control} name="type" label="Type" options={optionsOf(AMMUNITION_TYPES)} />
      <CalibreField control={control} name="caliber" />
      <FieldRow>
        <FormText
          control={control}
          name="bulletWeightGr"
          grow
          label="Bullet weight"
          unit="gr"
          inputMode="decimal"
        />
        <FormText
          control={control}
          name="bulletDiameterIn"
          grow
          label="Bullet diameter"
          unit={bullet.unit}
          inputMode="decimal"
          placeholder={shownIn(bulletDiameterOf(caliber), bullet)}
        />
      </FieldRow>
      <FormText control={control} name="lot" label="Lot" autoCapitalize="characters" autoCorrect={false} />
      <Section title="Stock and cost">
        <FieldRow>
          <FormText control={control} name="quantityOnHand" grow label="Rounds on hand" inputMode="numeric" />
          <FormText control={control} name="lowStockAt" grow label="Low stock at" inputMode="numeric" />
        </FieldRow>
        <FormText control={control} name="roundsPerBox" label="Rounds per box" inputMode="numeric" />
        <PriceFields control={control} name="costPerBox" label="Cost per box" />
        {!isNew && (
          <Txt look="secondary" tone="muted">
            A change here corrects the count, or the price last paid. Enter new rounds from the ammunition’s
            page, so that past costs stay as they were.
          </Txt>
        )}
      </Section>
      {type === 'handload' && <RecipeFields form={form} />}
      <FormText control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
