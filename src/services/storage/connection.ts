import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './database';

export async function connect(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  // The default 2 MB holds less than one index of a long history, which is then read from disk at each use.
  await sqlite.execAsync('pragma cache_size = -32000');
  return {
    all: (query, parameters) => sqlite.getAllAsync(query, parameters),
    close: () => sqlite.closeAsync(),
  };
}
