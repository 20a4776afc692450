import type { ReactElement } from 'react';
import { AmmunitionForm } from '@/components/gear/forms/AmmunitionForm';
import { Missing } from '@/components/gear/Missing';
import { duplicateOf } from '@/core/inventory/forms/ammunitionForm';
import { blankAmmunition } from '@/core/records/blanks';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { newId } from '@/services/ids/newId';
import { findRecord, listRecords } from '@/services/storage/rows';
import type { ScreenProps } from '@/types/navigation.types';

export function AmmunitionFormScreen({ navigation, route }: ScreenProps<'AmmunitionForm'>): ReactElement {
  const { ammoId, copyOf } = route.params;
  const ammo = useSnapshot(async (db) => {
    if (ammoId) return findRecord(db, 'ammunition', ammoId);
    const loads = await listRecords(db, 'ammunition');
    const original = loads.find(({ id }) => id === copyOf);
    if (original) return duplicateOf(original, newId());
    const blank = blankAmmunition(newId(), '');
    return { ...blank, currency: (loads.find(({ costPerBox }) => costPerBox !== null) ?? blank).currency };
  });
  if (!ammo) return <Missing ground="light" title="Ammunition" record={ammo} />;
  const showList = (): void => navigation.popTo('Tabs');
  return <AmmunitionForm ammo={ammo} isNew={!ammoId} goOn={copyOf ? showList : undefined} />;
}
