import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { GearList } from '@/components/gear/GearList';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { Segments } from '@/components/shared/Segments';
import { useRecords } from '@/hooks/useRecords';
import type { Gear } from '@/types/gear.types';

const SEGMENTS = [
  { value: 'firearm', label: 'Firearms' },
  { value: 'ammunition', label: 'Ammunition' },
] as const;

const KINDS = {
  firearm: {
    add: 'Add firearm',
    form: 'FirearmForm',
    title: 'No firearms yet',
    message: 'Add one to count its rounds and know when cleaning is due.',
  },
  ammunition: {
    add: 'Add ammunition',
    form: 'AmmunitionForm',
    title: 'No ammunition yet',
    message: 'Add a load to know what is left and what each shot costs.',
  },
} as const;

export function GearScreen(): ReactElement {
  const navigation = useNavigation();
  const [kind, setKind] = useState<Gear['kind']>('firearm');
  const gear = { firearm: useRecords('firearm'), ammunition: useRecords('ammunition') };
  const other = kind === 'firearm' ? 'ammunition' : 'firearm';
  const add = (added: Gear['kind']): void => {
    setKind(added);
    navigation.navigate(KINDS[added].form, {});
  };
  return (
    <Screen
      tab
      list
      title="Gear"
      actions={
        <Button look="link" icon="bar-chart" label="Costs" onPress={() => navigation.navigate('Costs')} />
      }
      footer={<Button icon="add" label={KINDS[kind].add} onPress={() => add(kind)} />}
    >
      <GearList
        gear={gear[kind]}
        header={<Segments label="Gear" options={SEGMENTS} value={kind} onChange={setKind} />}
        empty={
          <EmptyState icon="inventory-2" title={KINDS[kind].title} message={KINDS[kind].message}>
            {gear[other]?.length === 0 && (
              <Button look="link" label={KINDS[other].add} onPress={() => add(other)} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
