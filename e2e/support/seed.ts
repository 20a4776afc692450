import type { Page } from '@playwright/test';
import { openDatabase } from '@/services/storage/database';
import { storeRecords } from '@/services/storage/records';
import { memoryConnection } from '@/services/storage/testing/memoryConnection';
import type { AnyRecord } from '@/types/record.types';

export async function databaseOf(records: AnyRecord[]): Promise<Uint8Array> {
  const connection = await memoryConnection();
  const db = await openDatabase(connection);
  await db.transaction().execute((trx) => storeRecords(trx, records));
  return connection.toBytes();
}

export async function launch(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await page.getByRole('tab', { name: 'Analyze' }).waitFor({ timeout: 60_000 });
}

/** Launches the app on this SQLite file, put where expo-sqlite keeps its own. The app needs no test hook. */
export async function launchOn(page: Page, database: Uint8Array, url = '/'): Promise<void> {
  await launch(page, url);
  await page.goto(`${url.replace(/\/$/, '')}/health`);
  await page.route('**/seed.db', (route) => route.fulfill({ body: Buffer.from(database) }));
  await page.evaluate(async () => {
    const HEADER_BYTES = 4096;
    const bytes = await (await fetch('/seed.db')).arrayBuffer();
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of (
      pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
    ).values()) {
      const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
      if (!new TextDecoder().decode(header).includes('.db\0')) continue;
      // The app's worker lets go of the file a moment after its page is gone.
      let file = null;
      while (!file) file = await handle.createWritable().catch(() => null);
      await file.write(new Blob([header, bytes]));
      await file.close();
    }
  });
  await page.unroute('**/seed.db');
  await launch(page, url);
}

export const launchWith = async (page: Page, records: AnyRecord[], url = '/'): Promise<void> =>
  launchOn(page, await databaseOf(records), url);
