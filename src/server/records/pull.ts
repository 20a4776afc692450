import { sql } from 'kysely';
import { MAX_RECORDS_PER_CALL, PULL_PAGE_BYTES } from '@/constants/api';
import type { Cursor } from '@/types/api.types';
import type { Owner } from '../owner';
import { checkHistory } from './history';

/** A `PullReply` as JSON text. Records are stored as they are sent, so they need no parsing. */
export async function pull(owner: Owner, cursor: Cursor): Promise<string> {
  await checkHistory(owner, cursor);
  const { since = '0' } = cursor;
  // A row past the page's size comes without its body, and only shows that there is more.
  const { rows } = await sql<{ stamp: string; body: string | null }>`
    select stamp, case when sum(octet_length(body)) over (order by stamp) <= ${PULL_PAGE_BYTES} then body end as body
    from (
      select stamp, body from records where account_id = ${owner.accountId} and stamp > ${since}
      order by stamp limit ${MAX_RECORDS_PER_CALL + 1}
    ) as next order by stamp`.execute(owner.db);
  const page = rows.filter(({ body }) => body !== null).slice(0, MAX_RECORDS_PER_CALL);
  const records = page.map(({ body }) => body).join(',');
  return `{"records":[${records}],"since":"${page.at(-1)?.stamp ?? since}","more":${rows.length > page.length}}`;
}
