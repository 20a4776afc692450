import type { ReactElement } from 'react';
import { FirearmForm } from '@/components/gear/forms/FirearmForm';
import { Missing } from '@/components/gear/Missing';
import { blankFirearm } from '@/core/records/blanks';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { newId } from '@/services/ids/newId';
import { findRecord } from '@/services/storage/rows';
import type { ScreenProps } from '@/types/navigation.types';

export function FirearmFormScreen({ route }: ScreenProps<'FirearmForm'>): ReactElement {
  const { firearmId } = route.params;
  const firearm = useSnapshot(async (db) =>
    firearmId ? findRecord(db, 'firearm', firearmId) : blankFirearm(newId(), ''),
  );
  return firearm ? (
    <FirearmForm firearm={firearm} isNew={!firearmId} />
  ) : (
    <Missing ground="light" title="Firearm" record={firearm} />
  );
}
