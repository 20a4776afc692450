import { z } from 'zod';
import type { FormSpec } from '@/core/input/formSpec';
import { amountText, typedCurrency, typedMoney } from '@/core/input/typedMoney';
import { typedNumber } from '@/core/input/typedNumber';
import { typedLabel, typedPastDay } from '@/core/input/typedText';
import { dayOf } from '@/core/records/fields';
import type { Ammunition, LedgerEntry } from '@/types/gear.types';
import { boxPrice } from '../costPerRound';
import { amountFor } from '../money';
import { recipePrice } from '../recipe';
import { SOME_ROUNDS } from './rounds';

/** Boxes and rounds keep their own fields, so that a price per box is never taken for a total. */
export type PurchaseValues = Record<
  'boxes' | 'boxPrice' | 'rounds' | 'totalPrice' | 'currency' | 'day' | 'note',
  string
> & {
  unit: 'boxes' | 'rounds';
};
type PurchaseInput = Pick<LedgerEntry, 'rounds' | 'price' | 'note'> & { day: string };

export function purchaseForm(
  entry: LedgerEntry,
  ammo: Ammunition,
): FormSpec<z.ZodType<PurchaseInput, PurchaseValues>> {
  const { roundsPerBox } = ammo;
  const day = dayOf(entry.happenedAt);
  const isNew = entry.rounds === 0;
  const usualPrice = (ammo.type === 'handload' && recipePrice(ammo.recipe, ammo.currency)) || boxPrice(ammo);
  const price = isNew ? usualPrice : entry.price;
  const inBoxes =
    isNew || (entry.rounds % roundsPerBox === 0 && (price?.rounds ?? roundsPerBox) === roundsPerBox);

  function schemaFor({ unit, currency }: PurchaseValues): z.ZodType<PurchaseInput, PurchaseValues> {
    const unused = z.string().transform(() => null);
    const boxed = unit === 'boxes';
    return z
      .object({
        unit: z.enum(['boxes', 'rounds']),
        boxes: boxed ? typedNumber({ min: 1, max: 10_000, whole: true }) : unused,
        boxPrice: boxed ? typedMoney(currency) : unused,
        rounds: boxed ? unused : typedNumber(SOME_ROUNDS),
        totalPrice: boxed ? unused : typedMoney(currency),
        currency: typedCurrency,
        day: typedPastDay(day),
        note: typedLabel,
      })
      .transform((typed) => {
        const amount = typed.boxPrice ?? typed.totalPrice;
        const pack = typed.rounds ?? roundsPerBox;
        const paid = amount === null ? null : { amount, rounds: pack, currency: typed.currency };
        return { rounds: pack * (typed.boxes ?? 1), price: paid, day: typed.day, note: typed.note };
      });
  }

  return {
    schemaFor,
    initial: {
      unit: inBoxes ? 'boxes' : 'rounds',
      boxes: inBoxes ? String(entry.rounds / roundsPerBox || 1) : '',
      boxPrice: amountText(price && amountFor(price, roundsPerBox)),
      rounds: isNew ? '' : String(entry.rounds),
      totalPrice: isNew ? '' : amountText(price && amountFor(price, entry.rounds)),
      currency: price?.currency ?? ammo.currency,
      day,
      note: entry.note,
    },
  };
}
