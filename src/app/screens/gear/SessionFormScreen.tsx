import type { ReactElement } from 'react';
import { Missing } from '@/components/gear/Missing';
import { SessionForm } from '@/components/sessions/SessionForm';
import { blankSession } from '@/core/records/blanks';
import { dayOf } from '@/core/records/fields';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { newId } from '@/services/ids/newId';
import { findRecord } from '@/services/storage/rows';
import type { ScreenProps } from '@/types/navigation.types';

export function SessionFormScreen({ route }: ScreenProps<'SessionForm'>): ReactElement {
  const { sessionId } = route.params;
  const session = useSnapshot(async (db) =>
    sessionId ? findRecord(db, 'session', sessionId) : blankSession(newId(), dayOf(new Date())),
  );
  return session ? (
    <SessionForm session={session} isNew={!sessionId} />
  ) : (
    <Missing ground="light" title="Session" record={session} />
  );
}
