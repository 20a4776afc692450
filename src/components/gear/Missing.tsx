import type { ReactElement } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import type { Ground } from '@/theme/palette';

interface Props {
  title: string;
  /** Undefined while it loads, and null when it is gone. */
  record: null | undefined;
  ground?: Ground;
}

/** Stands in for a screen whose record is not there. */
export function Missing({ record, ...screen }: Props): ReactElement {
  return (
    <Screen {...screen}>
      {record === null && (
        <EmptyState icon="delete-outline" title="Deleted" message="This is no longer in your records." />
      )}
    </Screen>
  );
}
