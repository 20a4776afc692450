import type { ReactElement } from 'react';
import { AmmunitionActions } from '@/components/gear/AmmunitionActions';
import { AmmunitionSpecs } from '@/components/gear/AmmunitionSpecs';
import { AmmunitionStock } from '@/components/gear/AmmunitionStock';
import { GearPage } from '@/components/gear/GearPage';
import { LinkedTargets } from '@/components/gear/LinkedTargets';
import { Missing } from '@/components/gear/Missing';
import { RecentHistory } from '@/components/gear/RecentHistory';
import { IconButton } from '@/components/shared/IconButton';
import { ammunitionName } from '@/core/records/names';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/types/navigation.types';

export function AmmunitionScreen({ navigation, route }: ScreenProps<'Ammunition'>): ReactElement {
  const { ammoId } = route.params;
  const ammo = useRecord('ammunition', ammoId);
  if (!ammo) return <Missing title="Ammunition" record={ammo} />;
  return (
    <GearPage
      gear={ammo}
      title={ammunitionName(ammo)}
      actions={
        <>
          <IconButton
            icon="content-copy"
            label="Duplicate"
            onPress={() => navigation.navigate('AmmunitionForm', { copyOf: ammoId })}
          />
          <IconButton
            icon="edit"
            label="Edit"
            onPress={() => navigation.navigate('AmmunitionForm', { ammoId })}
          />
        </>
      }
      footer={<AmmunitionActions ammo={ammo} />}
    >
      <AmmunitionStock ammo={ammo} />
      <RecentHistory gear={ammo} />
      <LinkedTargets link="ammoId" id={ammoId} name={ammunitionName(ammo)} shown={1} />
      <AmmunitionSpecs ammo={ammo} />
    </GearPage>
  );
}
