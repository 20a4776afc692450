import { QueryClient } from '@tanstack/react-query';
import { onStoreChange } from '@/services/storage/store';

/** Caches reads of the local database, which need no network and go stale only when it changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});

export const STORE_QUERY = 'store';

onStoreChange(() => void queryClient.invalidateQueries({ queryKey: [STORE_QUERY] }));
