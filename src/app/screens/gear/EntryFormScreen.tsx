import type { ReactElement } from 'react';
import { PurchaseForm } from '@/components/gear/forms/PurchaseForm';
import { RoundsForm } from '@/components/gear/forms/RoundsForm';
import { Missing } from '@/components/gear/Missing';
import { blankEntry } from '@/core/records/blanks';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { newId } from '@/services/ids/newId';
import { findRecord } from '@/services/storage/rows';
import type { ScreenProps } from '@/types/navigation.types';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactElement {
  const { type, entryId, ammoId = null, firearmId = null } = route.params;
  const found = useSnapshot(async (db) => {
    const entry = entryId
      ? await findRecord(db, 'ledgerEntry', entryId)
      : { ...blankEntry(newId(), type, new Date().toISOString()), ammoId, firearmId };
    return entry && { entry, ammo: await findRecord(db, 'ammunition', entry.ammoId) };
  });
  if (!found) return <Missing ground="light" title="History" record={found} />;
  const { entry, ammo } = found;
  return type === 'purchase' && ammo ? (
    <PurchaseForm entry={entry} ammo={ammo} isNew={!entryId} />
  ) : (
    <RoundsForm entry={entry} isNew={!entryId} />
  );
}
