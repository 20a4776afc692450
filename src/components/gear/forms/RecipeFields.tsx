import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { FieldRow } from '@/components/forms/Field';
import { FormText } from '@/components/forms/FormText';
import { Section } from '@/components/shared/Section';
import type { AmmunitionInput, AmmunitionSchema } from '@/core/inventory/forms/ammunitionForm';
import { powderUnit } from '@/core/inventory/forms/recipeForm';
import { gearScales } from '@/core/inventory/gearScales';
import { useUnits } from '@/hooks/useUnits';
import { RecipeCost } from './RecipeCost';

const COMPONENTS = [
  ['bullet', 'Bullets'],
  ['powder', 'Powder'],
  ['primer', 'Primers'],
  ['brass', 'Cases'],
] as const;

export function RecipeFields({
  form,
}: {
  form: UseFormReturn<z.input<AmmunitionSchema>, unknown, AmmunitionInput>;
}): ReactElement {
  const units = useUnits();
  const { control } = form;
  return (
    <>
      <Section title="Recipe">
        <FormText control={control} name="recipe.bullet" label="Bullet" />
        <FieldRow>
          <FormText control={control} name="recipe.powder" grow label="Powder" />
          <FormText
            control={control}
            name="recipe.chargeGr"
            grow
            label="Charge"
            unit="gr"
            inputMode="decimal"
          />
        </FieldRow>
        <FieldRow>
          <FormText control={control} name="recipe.primer" grow label="Primer" />
          <FormText control={control} name="recipe.brass" grow label="Case" />
        </FieldRow>
        <FormText
          control={control}
          name="recipe.overallLengthIn"
          label="Overall length"
          unit={gearScales(units).bullet.unit}
          inputMode="decimal"
        />
      </Section>
      <Section title="Component prices">
        {COMPONENTS.map(([part, name]) => (
          <FieldRow key={part}>
            <FormText
              control={control}
              name={`recipe.packs.${part}.amount`}
              grow
              label={`${name}, price`}
              inputMode="decimal"
            />
            <FormText
              control={control}
              name={`recipe.packs.${part}.size`}
              grow
              label={`${name}, per pack`}
              inputMode="decimal"
              unit={part === 'powder' ? powderUnit(units).name : undefined}
            />
          </FieldRow>
        ))}
        <FormText
          control={control}
          name="recipe.firingsPerCase"
          label="Firings per case"
          inputMode="numeric"
        />
        <RecipeCost
          control={control}
          onUse={(text) => form.setValue('costPerBox', text, { shouldDirty: true, shouldValidate: true })}
        />
      </Section>
    </>
  );
}
