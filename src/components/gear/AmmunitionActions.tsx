import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import type { Ammunition, LedgerEntry } from '@/types/gear.types';

export function AmmunitionActions({ ammo }: { ammo: Ammunition }): ReactElement {
  const navigation = useNavigation();
  const add = (type: LedgerEntry['type']) => (): void =>
    navigation.navigate('EntryForm', { type, ammoId: ammo.id });
  return (
    <Row>
      <Button look="secondary" label="Count" onPress={add('count')} />
      <Button look="secondary" label="Log rounds" onPress={add('fired')} />
      <Button grow label={ammo.type === 'handload' ? 'Load' : 'Buy'} onPress={add('purchase')} />
    </Row>
  );
}
