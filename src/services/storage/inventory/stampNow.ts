import { sql } from 'kysely';
import { timeAfter } from '@/core/records/fields';
import type { Db } from '../tables';

/** The time of something that happens now: later than all that is held, even if another device's clock runs fast. */
export async function stampNow(db: Db): Promise<string> {
  const { rows } = await sql<{ latest: string | null }>`
    select max(at) as latest from (
      select max(at) as at from movements
      union all select max(shotAt) from liveTargets where status = 'draft'
      union all select max(body ->> 'lastDoneAt') from records where kind = 'maintenanceTask' and deletedAt is null
    )`.execute(db);
  return timeAfter(rows[0]?.latest);
}
