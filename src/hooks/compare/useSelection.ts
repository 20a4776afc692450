import { useCallback, useState } from 'react';
import type { Target } from '@/types/target.types';

type Chosen = Pick<Target, 'id' | 'status'>;

export interface Selection {
  /** In the order of choosing. Null while the list is not selecting. */
  chosen: Chosen[] | null;
  start: () => void;
  toggle: (target: Chosen) => void;
  stop: () => void;
}

export function useSelection(firstId?: string): Selection {
  const [chosen, setChosen] = useState<Chosen[] | null>(
    firstId ? [{ id: firstId, status: 'analyzed' }] : null,
  );
  const toggle = useCallback(
    (target: Chosen) =>
      setChosen((before) => {
        const others = before?.filter(({ id }) => id !== target.id) ?? [];
        return before && others.length < before.length ? others : [...others, target];
      }),
    [],
  );
  return { chosen, toggle, start: () => setChosen([]), stop: () => setChosen(null) };
}
