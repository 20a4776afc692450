import { openDatabase } from './database';
import type { SqlConnection } from './database';
import type { Db } from './tables';

let current: Db | undefined;
const listeners = new Set<() => void>();

/** Has the screens read the store again. */
export const announce = (): void => listeners.forEach((listener) => listener());

/** Makes this the store that the app reads and writes, and closes the one before. */
export async function openStore(connection: SqlConnection): Promise<void> {
  const previous = current;
  current = await openDatabase(connection);
  announce();
  await previous?.destroy();
}

export function store(): Db {
  if (!current) throw new Error('The database is not open');
  return current;
}

/** Every write goes through here: one transaction, then the screens refresh. Inside, use only `trx`. */
export async function transact<Result>(work: (trx: Db) => Promise<Result>): Promise<Result> {
  const result = await store().transaction().execute(work);
  announce();
  return result;
}

export function onStoreChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
