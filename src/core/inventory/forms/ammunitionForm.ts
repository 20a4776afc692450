import { z } from 'zod';
import { BULLET_DIAMETER_IN } from '@/constants/limits';
import { fieldText } from '@/core/input/formSpec';
import type { FormSpec } from '@/core/input/formSpec';
import { shownIn, typedIn } from '@/core/input/scales';
import { amountText, typedCurrency, typedMoney } from '@/core/input/typedMoney';
import { optionalTypedNumber, typedNumber } from '@/core/input/typedNumber';
import { typedLabel, typedName, typedNotes } from '@/core/input/typedText';
import { baseFields } from '@/core/records/fields';
import { ammunitionSchema } from '@/types/gear.types';
import type { Ammunition, Recipe } from '@/types/gear.types';
import type { Units } from '@/types/settings.types';
import { gearScales, GRAINS } from '../gearScales';
import { recipePrice } from '../recipe';
import { recipeSchemaFor, recipeValues } from './recipeForm';
import type { RecipeValues } from './recipeForm';
import { ANY_ROUNDS } from './rounds';

export const typedBoxSize = typedNumber({ min: 1, max: 10_000, whole: true });

const schemaWith = (units: Units, currency: string, recipe: z.ZodType<Recipe | null, RecipeValues>) =>
  z.object({
    name: typedName,
    type: ammunitionSchema.shape.type,
    caliber: typedLabel,
    bulletWeightGr: typedIn(GRAINS, 1, 999),
    bulletDiameterIn: typedIn(gearScales(units).bullet, BULLET_DIAMETER_IN.min, BULLET_DIAMETER_IN.max),
    lot: typedLabel,
    quantityOnHand: optionalTypedNumber(ANY_ROUNDS),
    lowStockAt: optionalTypedNumber(ANY_ROUNDS),
    costPerBox: typedMoney(currency),
    roundsPerBox: typedBoxSize,
    currency: typedCurrency,
    recipe,
    notes: typedNotes,
  });

export type AmmunitionSchema = ReturnType<typeof schemaWith>;
export type AmmunitionInput = z.output<AmmunitionSchema>;

/** The recipe's fields are hidden for factory ammunition, so they must not hold up a save. */
const noRecipe = z.custom<RecipeValues>().transform(() => null);

export function ammunitionForm(ammo: Ammunition, units: Units): FormSpec<AmmunitionSchema> {
  const { name, type, caliber, lot, currency, notes } = ammo;
  return {
    schemaFor: (values) =>
      schemaWith(
        units,
        values.currency,
        values.type === 'handload' ? recipeSchemaFor(values.recipe, values.currency, units) : noRecipe,
      ),
    initial: {
      ...{ name, type, caliber, lot, currency, notes },
      bulletWeightGr: shownIn(ammo.bulletWeightGr, GRAINS),
      bulletDiameterIn: shownIn(ammo.bulletDiameterIn, gearScales(units).bullet),
      quantityOnHand: ammo.stockKnown ? String(ammo.quantityOnHand) : '',
      lowStockAt: fieldText(ammo.lowStockAt),
      costPerBox: amountText(ammo.costPerBox),
      roundsPerBox: String(ammo.roundsPerBox),
      recipe: recipeValues(ammo.recipe, units),
    },
  };
}

/** A new lot, or the next charge of a handload: the same load with no lot, stock or history. */
export const duplicateOf = (ammo: Ammunition, id: string): Ammunition => ({
  ...ammo,
  ...baseFields(id),
  lot: '',
  quantityOnHand: 0,
  stockKnown: false,
  opening: null,
  archivedAt: null,
  // Left empty, it is worked out again from the new charge.
  costPerBox: recipePrice(ammo.recipe, ammo.currency) ? null : ammo.costPerBox,
});
