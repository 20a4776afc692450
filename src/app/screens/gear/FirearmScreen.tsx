import type { ReactElement } from 'react';
import { FirearmSpecs } from '@/components/gear/FirearmSpecs';
import { FirearmUpkeep } from '@/components/gear/FirearmUpkeep';
import { GearPage } from '@/components/gear/GearPage';
import { Missing } from '@/components/gear/Missing';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/types/navigation.types';

export function FirearmScreen({ navigation, route }: ScreenProps<'Firearm'>): ReactElement {
  const { firearmId } = route.params;
  const firearm = useRecord('firearm', firearmId);
  if (!firearm) return <Missing title="Firearm" record={firearm} />;
  return (
    <GearPage
      gear={firearm}
      title={firearm.name}
      actions={
        <IconButton
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('FirearmForm', { firearmId })}
        />
      }
      head={<FirearmUpkeep firearm={firearm} />}
      specs={<FirearmSpecs firearm={firearm} />}
      footer={
        <Button
          label="Log rounds"
          onPress={() => navigation.navigate('EntryForm', { type: 'fired', firearmId })}
        />
      }
    />
  );
}
