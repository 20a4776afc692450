import type { ReactElement } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';

/** An empty screen while a target loads, and a message if it turns out to be gone. */
export function MissingTarget({ gone }: { gone: boolean }): ReactElement {
  return (
    <Screen title="Target">
      {gone && (
        <EmptyState
          icon="delete-outline"
          title="This target was deleted"
          message="Go back to see the others."
        />
      )}
    </Screen>
  );
}
