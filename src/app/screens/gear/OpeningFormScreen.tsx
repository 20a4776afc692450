import type { ReactElement } from 'react';
import { OpeningForm } from '@/components/gear/forms/OpeningForm';
import { Missing } from '@/components/gear/Missing';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { findRecord } from '@/services/storage/rows';
import type { ScreenProps } from '@/types/navigation.types';

export function OpeningFormScreen({ route }: ScreenProps<'OpeningForm'>): ReactElement {
  const ammo = useSnapshot((db) => findRecord(db, 'ammunition', route.params.ammoId));
  return ammo ? <OpeningForm ammo={ammo} /> : <Missing ground="light" title="Opening stock" record={ammo} />;
}
