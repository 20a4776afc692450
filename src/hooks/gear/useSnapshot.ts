import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { store } from '@/services/storage/store';
import type { Db } from '@/services/storage/tables';

/** Reads the database once and never from a cache: what a form starts from. */
export function useSnapshot<Data>(read: (db: Db) => Promise<Data>): Data | undefined {
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => read(store()),
    gcTime: 0,
    throwOnError: true,
  }).data;
}
