import type { ReactElement } from 'react';
import { withUnit } from '@/core/input/scales';
import { boxPrice, eachText } from '@/core/inventory/costPerRound';
import { gearScales, GRAINS } from '@/core/inventory/gearScales';
import { formatMoney, moneyFor } from '@/core/inventory/money';
import { recipePrice } from '@/core/inventory/recipe';
import { AMMUNITION_TYPES } from '@/core/inventory/typeNames';
import { plural } from '@/core/records/names';
import { useUnits } from '@/hooks/useUnits';
import type { Ammunition } from '@/types/gear.types';
import { Facts } from './Facts';

export function AmmunitionSpecs({ ammo }: { ammo: Ammunition }): ReactElement {
  const { bullet } = gearScales(useUnits());
  const recipe = ammo.type === 'handload' ? ammo.recipe : null;
  const components = recipePrice(recipe, ammo.currency);
  return (
    <>
      <Facts
        title="Details"
        notes={ammo.notes}
        facts={{
          Type: AMMUNITION_TYPES[ammo.type],
          Calibre: ammo.caliber,
          'Bullet weight': withUnit(ammo.bulletWeightGr, GRAINS),
          'Bullet diameter': withUnit(ammo.bulletDiameterIn, bullet),
          Lot: ammo.lot,
          'Rounds per box': String(ammo.roundsPerBox),
          'Cost per box': formatMoney(moneyFor(boxPrice(ammo), ammo.roundsPerBox)),
          'Low stock at': ammo.lowStockAt !== null && plural(ammo.lowStockAt, 'round'),
        }}
      />
      {recipe && (
        <Facts
          title="Recipe"
          facts={{
            Bullet: recipe.bullet,
            Powder: recipe.powder,
            Charge: withUnit(recipe.chargeGr, GRAINS),
            Primer: recipe.primer,
            Case: recipe.brass,
            'Overall length': withUnit(recipe.overallLengthIn, bullet),
            Components: components && `${eachText(components)} a round`,
          }}
        />
      )}
    </>
  );
}
