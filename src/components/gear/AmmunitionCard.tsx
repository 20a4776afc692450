import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/shared/ListCard';
import { Pill } from '@/components/shared/Pill';
import { withUnit } from '@/core/input/scales';
import { costPerRoundText } from '@/core/inventory/costPerRound';
import { GRAINS } from '@/core/inventory/gearScales';
import { stockText, stockWarning } from '@/core/inventory/stock';
import { AMMUNITION_TYPES } from '@/core/inventory/typeNames';
import { ammunitionName, joinParts } from '@/core/records/names';
import type { Ammunition } from '@/types/gear.types';

export function AmmunitionCard({ ammo }: { ammo: Ammunition }): ReactElement {
  const navigation = useNavigation();
  const cost = costPerRoundText(ammo);
  const warning = stockWarning(ammo);
  const charge = ammo.type === 'handload' && withUnit(ammo.recipe?.chargeGr ?? null, GRAINS);
  return (
    <ListCard
      testID="gear"
      title={ammunitionName(ammo)}
      detail={joinParts(
        ammo.caliber,
        withUnit(ammo.bulletWeightGr, GRAINS),
        charge ? `${charge} of ${ammo.recipe?.powder || 'powder'}` : AMMUNITION_TYPES[ammo.type],
      )}
      accent={joinParts(stockText(ammo), cost && `${cost} each`)}
      badges={
        ammo.archivedAt ? (
          <Pill tone="accent" text="Archived" />
        ) : (
          warning && <Pill tone="caution" text={warning} />
        )
      }
      onPress={() => navigation.navigate('Ammunition', { ammoId: ammo.id })}
    />
  );
}
