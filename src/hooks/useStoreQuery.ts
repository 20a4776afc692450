import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { store } from '@/services/storage/store';
import type { Db } from '@/services/storage/tables';
import { STORE_QUERY } from '@/stores/queryClient';

/**
 * Reads the database, and again after each write. Undefined until the first read ends.
 * A screen that is out of sight waits until it is shown, so that it never slows a save.
 */
export function useStoreQuery<Data>(
  key: readonly unknown[],
  read: (db: Db) => Promise<Data>,
): Data | undefined {
  return useQuery({
    queryKey: [STORE_QUERY, ...key],
    queryFn: () => read(store()),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
