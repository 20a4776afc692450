import type { Submission } from '@/core/input/formSpec';
import { bulletDiameterOf } from '@/core/inventory/calibres';
import { boxPrice } from '@/core/inventory/costPerRound';
import type { AmmunitionInput } from '@/core/inventory/forms/ammunitionForm';
import type { FirearmInput } from '@/core/inventory/forms/firearmForm';
import { amountFor } from '@/core/inventory/money';
import { linkTo, openingOf } from '@/core/inventory/movements';
import { recipePrice } from '@/core/inventory/recipe';
import { blankEntry } from '@/core/records/blanks';
import { newId } from '@/services/ids/newId';
import type { Ammunition, Firearm, Gear, LedgerEntry, Price } from '@/types/gear.types';
import type { AnyRecord } from '@/types/record.types';
import { saveRecords } from '../records';
import { findRecord } from '../rows';
import type { Db } from '../tables';
import { latestPriced } from './history';
import { stampNow } from './stampNow';

/** A count is a cache, so typing over it is recorded as a correction. */
async function correction(db: Db, gear: Gear, rounds: number | null | undefined): Promise<LedgerEntry[]> {
  if (typeof rounds !== 'number') return [];
  return [{ ...blankEntry(newId(), 'count', await stampNow(db)), [linkTo(gear)]: gear.id, rounds }];
}

export async function saveFirearm(
  trx: Db,
  firearm: Firearm,
  { all, changed }: Submission<FirearmInput>,
): Promise<void> {
  const held = await findRecord(trx, 'firearm', firearm.id);
  const { totalRounds, ...fields } = held ? changed : all;
  await saveRecords(
    trx,
    held
      ? [{ ...held, ...fields }, ...(await correction(trx, held, totalRounds))]
      : [{ ...firearm, ...fields, openingRounds: firearm.openingRounds ?? totalRounds ?? 0 }],
  );
}

/** Without a cost per box, a handload costs what its components do. */
function priceOf(input: AmmunitionInput): Price | null {
  const components = recipePrice(input.recipe, input.currency);
  return boxPrice({
    ...input,
    costPerBox: input.costPerBox ?? (components && amountFor(components, input.roundsPerBox)),
  });
}

/** The form shows the latest purchase's price, so that is the one an edit corrects. */
async function repriced(db: Db, ammo: Ammunition, price: Price | null): Promise<AnyRecord[]> {
  const purchase = await findRecord(db, 'ledgerEntry', (await latestPriced(db, ammo.id))?.id ?? null);
  return purchase ? [ammo, { ...purchase, price }] : [{ ...ammo, opening: { ...openingOf(ammo), price } }];
}

export async function saveAmmunition(
  trx: Db,
  ammo: Ammunition,
  { all, changed }: Submission<AmmunitionInput>,
): Promise<void> {
  const held = await findRecord(trx, 'ammunition', ammo.id);
  const { quantityOnHand, ...fields } = held ? changed : all;
  const edited = { ...(held ?? ammo), ...fields };
  edited.bulletDiameterIn ??= bulletDiameterOf(edited.caliber);
  const price = priceOf(all);
  if (!held) {
    return saveRecords(trx, [{ ...edited, opening: ammo.opening ?? { rounds: all.quantityOnHand, price } }]);
  }
  const newPrice =
    'costPerBox' in changed ||
    'roundsPerBox' in changed ||
    'currency' in changed ||
    (held.costPerBox === null && price !== null);
  await saveRecords(trx, [
    ...(newPrice ? await repriced(trx, edited, price) : [edited]),
    ...(await correction(trx, held, quantityOnHand)),
  ]);
}
