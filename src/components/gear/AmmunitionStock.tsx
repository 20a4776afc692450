import type { ReactElement } from 'react';
import { Pill } from '@/components/shared/Pill';
import { Txt } from '@/components/shared/Txt';
import { costPerRoundText } from '@/core/inventory/costPerRound';
import { formatMoney } from '@/core/inventory/money';
import { boxesText, stockWarning } from '@/core/inventory/stock';
import { lastsText } from '@/core/inventory/summary';
import { NO_FIGURE } from '@/core/measure/formatting';
import { useGearHistory } from '@/hooks/gear/useGearHistory';
import type { Ammunition } from '@/types/gear.types';
import { Facts } from './Facts';
import { Figures } from './Figures';

export function AmmunitionStock({ ammo }: { ammo: Ammunition }): ReactElement {
  const summary = useGearHistory(ammo)?.summary;
  const warning = stockWarning(ammo);
  const money = (which: 'valueOnHand' | 'firedCost' | 'spent'): string =>
    (summary && formatMoney(summary[which])) ?? NO_FIGURE;
  return (
    <>
      <Figures
        figures={{
          'Rounds left': ammo.stockKnown ? ammo.quantityOnHand : null,
          'Cost per round': costPerRoundText(ammo),
        }}
      >
        {!ammo.stockKnown && <Txt tone="accent">Count what you have to start keeping stock.</Txt>}
        {ammo.quantityOnHand > 0 && <Txt tone="accent">{boxesText(ammo)}</Txt>}
        {!!warning && <Pill tone="caution" text={warning} />}
      </Figures>
      <Facts
        title="Use and money"
        facts={{
          'Stock lasts': lastsText(ammo.quantityOnHand, summary?.roundsPerDay ?? null) ?? NO_FIGURE,
          'Rounds fired': summary?.fired.toLocaleString('en-US') ?? NO_FIGURE,
          'Cost of those': money('firedCost'),
          'Value on hand': money('valueOnHand'),
          'Money spent': money('spent'),
        }}
      />
    </>
  );
}
