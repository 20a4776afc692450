import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ValueRow } from '@/components/shared/ValueRow';
import { amountText, readCurrency } from '@/core/input/typedMoney';
import { eachText } from '@/core/inventory/costPerRound';
import { typedBoxSize } from '@/core/inventory/forms/ammunitionForm';
import type { AmmunitionInput, AmmunitionSchema } from '@/core/inventory/forms/ammunitionForm';
import { recipeSchemaFor } from '@/core/inventory/forms/recipeForm';
import { amountFor } from '@/core/inventory/money';
import { recipePrice } from '@/core/inventory/recipe';
import { useUnits } from '@/hooks/useUnits';

interface Props {
  control: Control<z.input<AmmunitionSchema>, unknown, AmmunitionInput>;
  onUse: (costPerBox: string) => void;
}

/** What the components come to, as they are typed. */
export function RecipeCost({ control, onUse }: Props): ReactElement | null {
  const units = useUnits();
  const [recipe, currency, boxSize, costPerBox] = useWatch({
    control,
    name: ['recipe', 'currency', 'roundsPerBox', 'costPerBox'],
  });
  const price = recipePrice(
    recipeSchemaFor(recipe, currency, units).safeParse(recipe).data ?? null,
    readCurrency(currency),
  );
  if (!price) return null;
  const roundsPerBox = typedBoxSize.safeParse(boxSize).data;
  const perBox = roundsPerBox ? amountText(amountFor(price, roundsPerBox)) : costPerBox;
  return (
    <Card>
      <ValueRow label="From components" value={`${eachText(price)} a round`} />
      {costPerBox.trim() !== '' && costPerBox !== perBox && (
        <Button look="secondary" label="Use as the cost per box" onPress={() => onUse(perBox)} />
      )}
    </Card>
  );
}
