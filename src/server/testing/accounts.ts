import { backendAt } from '@/api/backend';
import { newEmail, PASSWORD } from '@/services/sync/testing/samples';
import type { Backend, Cursor, WireRecord } from '@/types/api.types';

export async function newAccount(connect: (token?: string) => Backend) {
  const credentials = { email: newEmail(), password: PASSWORD };
  const grant = await connect().signUp(credentials);
  return { ...credentials, ...grant, backend: connect(grant.token) };
}

export const newAccountAt = (url: string) => newAccount((token) => backendAt(url, token));

export async function pullAll(backend: Backend, cursor: Cursor = {}) {
  const records: WireRecord[] = [];
  for (let { since } = cursor; ;) {
    const page = await backend.pull({ since });
    records.push(...page.records);
    since = page.since;
    if (!page.more) return { records, since };
  }
}
