import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readCatalog } from '@/services/storage/history/catalog';
import type { Catalog } from '@/types/history.types';

export const useCatalog = (): Catalog | undefined => useStoreQuery(['catalog'], readCatalog);
