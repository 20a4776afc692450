import type { ReactElement } from 'react';
import { Txt } from '@/components/shared/Txt';
import { plural } from '@/core/records/names';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { countTargets } from '@/services/storage/history/targetPages';
import type { HistoryFilter } from '@/types/history.types';

export function TargetCount({ filter }: { filter: HistoryFilter }): ReactElement {
  const count = useStoreQuery(['targetCount', filter], (db) => countTargets(db, filter));
  return (
    <Txt look="secondary" tone="muted" aria-live="polite">
      {count === undefined ? ' ' : plural(count, 'target')}
    </Txt>
  );
}
