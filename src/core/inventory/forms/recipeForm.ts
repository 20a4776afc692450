import { z } from 'zod';
import { shownIn, typedIn } from '@/core/input/scales';
import { amountText, typedMoney } from '@/core/input/typedMoney';
import { typedNumber } from '@/core/input/typedNumber';
import { typedLabel } from '@/core/input/typedText';
import { trimmed } from '@/core/measure/formatting';
import type { Recipe } from '@/types/gear.types';
import type { Units } from '@/types/settings.types';
import { gearScales, GRAINS } from '../gearScales';
import { GRAINS_PER_KILOGRAM, GRAINS_PER_POUND } from '../recipe';
import { SOME_ROUNDS } from './rounds';

type Pack = Recipe['packs']['bullet'];
type PackValues = Record<keyof NonNullable<Pack>, string>;
export type RecipeValues = Record<Exclude<keyof Recipe, 'packs'>, string> & {
  packs: Record<keyof Recipe['packs'], PackValues>;
};

export const powderUnit = ({ metric }: Units): { name: string; grains: number } =>
  metric ? { name: 'kg', grains: GRAINS_PER_KILOGRAM } : { name: 'lb', grains: GRAINS_PER_POUND };

export function recipeSchemaFor(
  values: RecipeValues,
  currency: string,
  units: Units,
): z.ZodType<Recipe, RecipeValues> {
  const pack = (size: z.ZodType<number, string>): z.ZodType<Pack, PackValues> =>
    z
      .object({ amount: typedMoney(currency), size })
      .transform(({ amount, size }) => (amount === null ? null : { amount, size }));
  const pieces = pack(typedNumber(SOME_ROUNDS));
  const { name, grains } = powderUnit(units);
  return z.object({
    bullet: typedLabel,
    powder: typedLabel,
    chargeGr: typedIn(GRAINS, 0.1, 300).refine(
      (charge) => charge !== null || !values.packs.powder.amount.trim(),
      'Needed to price the powder',
    ),
    primer: typedLabel,
    brass: typedLabel,
    overallLengthIn: typedIn(gearScales(units).bullet, 0.5, 7),
    firingsPerCase: typedNumber({ min: 1, max: 100, whole: true }),
    packs: z.object({
      bullet: pieces,
      powder: pack(typedNumber({ min: 0.1, max: 100, unit: name }).transform((weight) => weight * grains)),
      primer: pieces,
      brass: pieces,
    }),
  });
}

const packValues = (pack: Pack | undefined, usualSize: number, perUnit = 1): PackValues => ({
  amount: amountText(pack?.amount ?? null),
  size: trimmed(pack ? pack.size / perUnit : usualSize, 4),
});

export const recipeValues = (recipe: Recipe | null, units: Units): RecipeValues => ({
  bullet: recipe?.bullet ?? '',
  powder: recipe?.powder ?? '',
  chargeGr: shownIn(recipe?.chargeGr ?? null, GRAINS),
  primer: recipe?.primer ?? '',
  brass: recipe?.brass ?? '',
  overallLengthIn: shownIn(recipe?.overallLengthIn ?? null, gearScales(units).bullet),
  firingsPerCase: String(recipe?.firingsPerCase ?? 5),
  packs: {
    bullet: packValues(recipe?.packs.bullet, 100),
    powder: packValues(recipe?.packs.powder, 1, powderUnit(units).grains),
    primer: packValues(recipe?.packs.primer, 1000),
    brass: packValues(recipe?.packs.brass, 100),
  },
});
