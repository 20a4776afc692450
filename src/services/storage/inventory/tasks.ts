import { taskStatuses } from '@/core/inventory/maintenance';
import type { TaskStatus } from '@/core/inventory/maintenance';
import { listRecords } from '../rows';
import type { Db } from '../tables';

export const readTaskStatuses = async (db: Db): Promise<TaskStatus[]> =>
  taskStatuses(await listRecords(db, 'firearm'), await listRecords(db, 'maintenanceTask'), new Date());
