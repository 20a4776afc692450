import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './database';

export async function connect(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  return {
    all: (query, parameters) => sqlite.getAllAsync(query, parameters),
    close: () => sqlite.closeAsync(),
  };
}
