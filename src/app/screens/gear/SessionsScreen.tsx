import type { ReactElement } from 'react';
import { SessionList } from '@/components/sessions/SessionList';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import type { ScreenProps } from '@/types/navigation.types';

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  return (
    <Screen
      list
      title="Sessions"
      footer={
        <Button icon="add" label="Add session" onPress={() => navigation.navigate('SessionForm', {})} />
      }
    >
      <SessionList />
    </Screen>
  );
}
