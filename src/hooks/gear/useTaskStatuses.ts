import type { TaskStatus } from '@/core/inventory/maintenance';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readTaskStatuses } from '@/services/storage/inventory/tasks';
import { useToday } from './useToday';

/** Of every firearm, the most pressing first. */
export const useTaskStatuses = (): TaskStatus[] | undefined =>
  useStoreQuery(['taskStatuses', useToday()], readTaskStatuses);
