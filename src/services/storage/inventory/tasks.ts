import type { Submission } from '@/core/input/formSpec';
import type { TaskInput } from '@/core/inventory/forms/taskForm';
import { taskStatuses } from '@/core/inventory/maintenance';
import type { TaskStatus } from '@/core/inventory/maintenance';
import type { MaintenanceTask } from '@/types/gear.types';
import { findRecord, listRecords } from '../rows';
import type { Db } from '../tables';
import { amendRecord } from './amendRecord';
import { roundsFiredAfter } from './counts';
import { stampDay } from './stampDay';
import { stampNow } from './stampNow';

export const readTaskStatuses = async (db: Db): Promise<TaskStatus[]> =>
  taskStatuses(await listRecords(db, 'firearm'), await listRecords(db, 'maintenanceTask'), new Date());

export async function saveTask(
  trx: Db,
  task: MaintenanceTask,
  { all, changed }: Submission<TaskInput>,
): Promise<void> {
  const held = await findRecord(trx, 'maintenanceTask', task.id);
  const { day = all.day, roundsSince, ...fields } = held ? changed : all;
  const lastDoneAt = await stampDay(trx, day, 'maintenance', held?.lastDoneAt);
  // A typed figure holds whatever the history says. Otherwise a new date counts from the history alone.
  const startRounds =
    typeof roundsSince === 'number'
      ? roundsSince - (await roundsFiredAfter(trx, task.firearmId, lastDoneAt))
      : roundsSince === undefined && held?.lastDoneAt === lastDoneAt
        ? held.startRounds
        : 0;
  await amendRecord(trx, task, { ...fields, lastDoneAt, startRounds });
}

export const markDone = async (trx: Db, task: MaintenanceTask): Promise<void> =>
  amendRecord(trx, task, { lastDoneAt: await stampNow(trx), startRounds: 0 });
