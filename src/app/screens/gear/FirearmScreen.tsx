import type { ReactElement } from 'react';
import { FirearmSpecs } from '@/components/gear/FirearmSpecs';
import { FirearmUpkeep } from '@/components/gear/FirearmUpkeep';
import { GearPage } from '@/components/gear/GearPage';
import { LinkedTargets } from '@/components/gear/LinkedTargets';
import { Missing } from '@/components/gear/Missing';
import { RecentHistory } from '@/components/gear/RecentHistory';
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
      footer={
        <Button
          label="Log rounds"
          onPress={() => navigation.navigate('EntryForm', { type: 'fired', firearmId })}
        />
      }
    >
      <FirearmUpkeep firearm={firearm} />
      <LinkedTargets link="firearmId" id={firearmId} name={firearm.name} shown={1} />
      <FirearmSpecs firearm={firearm} />
      <RecentHistory gear={firearm} />
    </GearPage>
  );
}
