import { z } from 'zod';
import { fieldText } from '@/core/input/formSpec';
import type { FormSpec } from '@/core/input/formSpec';
import { amountText, typedCurrency, typedMoney } from '@/core/input/typedMoney';
import { optionalTypedNumber } from '@/core/input/typedNumber';
import type { Ammunition, Opening } from '@/types/gear.types';
import { boxPrice } from '../costPerRound';
import { amountFor } from '../money';
import { openingOf } from '../movements';
import { ANY_ROUNDS } from './rounds';

type Values = Record<'rounds' | 'costPerBox' | 'currency', string>;

export function openingForm(ammo: Ammunition): FormSpec<z.ZodType<Opening, Values>> {
  const { roundsPerBox } = ammo;
  const { rounds, price } = openingOf(ammo);
  return {
    schemaFor: ({ currency }) =>
      z
        .object({
          rounds: optionalTypedNumber(ANY_ROUNDS),
          costPerBox: typedMoney(currency),
          currency: typedCurrency,
        })
        .transform((typed) => ({ rounds: typed.rounds, price: boxPrice({ ...typed, roundsPerBox }) })),
    initial: {
      rounds: fieldText(rounds),
      costPerBox: amountText(price && amountFor(price, roundsPerBox)),
      currency: price?.currency ?? ammo.currency,
    },
  };
}
