import type { ReactElement } from 'react';
import { LinkedTargets } from '@/components/gear/LinkedTargets';
import { Missing } from '@/components/gear/Missing';
import { SessionFacts } from '@/components/sessions/SessionFacts';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { sessionName } from '@/core/records/names';
import { useSessionRemoval } from '@/hooks/gear/useSessionRemoval';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/types/navigation.types';

export function SessionScreen({ navigation, route }: ScreenProps<'Session'>): ReactElement {
  const { sessionId } = route.params;
  const session = useRecord('session', sessionId);
  const remove = useSessionRemoval(sessionId);
  if (!session) return <Missing title="Session" record={session} />;
  const name = sessionName(session);
  return (
    <Screen
      title={name}
      footer={
        <Button
          icon="edit"
          label="Edit session"
          onPress={() => navigation.navigate('SessionForm', { sessionId })}
        />
      }
    >
      <SessionFacts session={session} />
      <LinkedTargets link="sessionId" id={sessionId} name={name} shown={5} />
      <Button look="danger" icon="delete-outline" label="Delete session" onPress={remove} />
    </Screen>
  );
}
