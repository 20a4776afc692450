import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { backendAt } from '@/api/backend';
import { recordSchema } from '@/types/record.types';
import { newHost, TEST_DATABASE_URL } from './testing/hosts';
import type { Host } from './testing/hosts';

// What release 1 stored for a made-up account: a record of each kind, and a sheet whose first bull was deleted.
const FIXTURE = 'fixtures/server/1';
const account = JSON.parse(readFileSync(`${FIXTURE}/account.json`, 'utf8'));
const dump = readFileSync(`${FIXTURE}/database.sql`, 'utf8');
const PHOTO_ID = '00000000-0000-4000-8000-000000000006';

let host: Host;
afterEach(() => host.remove());

test.each(TEST_DATABASE_URL ? ['PGlite', 'PostgreSQL'] : ['PGlite'])(
  'the data of release 1 opens on %s',
  async (kind) => {
    host = await newHost(kind as 'PGlite');
    await host.load(dump);
    cpSync(`${FIXTURE}/photos`, join(host.dataDir, 'photos'), { recursive: true });
    const { url } = await host.start();
    const backend = backendAt(url, account.token);

    const live = (await backend.pull()).records.filter(({ deletedAt }) => !deletedAt);
    expect(live.map((record) => recordSchema.parse(record).kind).sort()).toEqual([
      'ammunition',
      'firearm',
      'ledgerEntry',
      'maintenanceTask',
      'session',
      'target',
    ]);
    expect((await backend.pull({ since: account.since })).records).toMatchObject([
      { id: PHOTO_ID, deletedAt: expect.any(String) },
    ]);
    expect((await backend.getPhoto(PHOTO_ID, 'thumbnail'))?.length).toBeGreaterThan(0);
    expect(await backendAt(url).signIn(account)).toMatchObject({ userId: account.userId });
    expect(await backendAt(url).reset(account)).toMatchObject({ userId: account.userId });

    await host.stopAll();
    // A PGlite built on another major version of PostgreSQL could not open the folders that users already have.
    if (kind === 'PGlite')
      expect(readFileSync(join(host.dataDir, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
    await host.load('insert into migrations values (1000)');
    await expect(host.start()).rejects.toThrow('written by a newer version');
  },
);
