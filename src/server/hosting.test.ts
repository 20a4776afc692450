import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backendAt } from '@/api/backend';
import { makeFirearm } from '@/core/records/testing/makeRecords';
import { jpegOf, newEmail } from '@/services/sync/testing/samples';
import { testDevice } from '@/services/sync/testing/testDevice';
import type { Backend } from '@/types/api.types';
import { newAccountAt, pullAll } from './testing/accounts';
import { newHost, TEST_DATABASE_URL } from './testing/hosts';
import type { Host } from './testing/hosts';
import type { SpawnedServer } from './testing/spawnServer';

const idsIn = async (backend: Backend) => (await pullAll(backend)).records.map(({ id }) => id);
const rifles = (count: number) => Array.from({ length: count }, () => makeFirearm());

describe('on the embedded database', () => {
  let host: Host;
  let server: SpawnedServer;
  beforeAll(async () => {
    host = await newHost('PGlite');
    // What a first start leaves when it is cut short.
    mkdirSync(join(host.dataDir, 'database'));
    writeFileSync(join(host.dataDir, 'database/PG_VERSION'), '18');
    writeFileSync(join(host.dataDir, 'database.unfinished'), '');
    server = await host.start({ ALLOWED_ORIGINS: 'https://app.example.com' });
  });
  afterAll(() => host.remove());

  test('a second server refuses the data folder', async () => {
    await expect(host.start()).rejects.toThrow('is in use by another server');
  });

  test('bad requests get their cause', async () => {
    const { token } = await newAccountAt(server.url);
    async function send(method: string, path: string, type: string, body?: string) {
      const headers = { Authorization: `Bearer ${token}`, 'Content-Type': type };
      const reply = await fetch(server.url + path, { method, headers, body });
      return `${reply.status} ${await reply.text()}`;
    }
    const json = 'application/json';
    expect(await send('POST', '/sync/push', json, '{"records"')).toMatch(/^400 .*JSON/);
    expect(await send('POST', '/sync/push', json, '{}')).toMatch(/^400 .*records/);
    expect(await send('GET', '/sync/pull?since=yesterday', json)).toMatch(/^400 .*since/);
    expect(await send('GET', '/photos/..%2Flock', json)).toMatch(/^400 .*targetId/);
    expect(await send('PUT', `/photos/${randomUUID()}`, 'image/png', 'png')).toMatch(/^415/);
    expect(await send('POST', '/auth/sign-in', json, ' '.repeat(20_000))).toMatch(/^413 .*16 KiB/);
    expect(await send('POST', '/auth/sign-out', json)).toBe('204 ');
  });

  test('only pages on loopback or on a listed site may call it', async () => {
    const allowed = async (Origin: string) =>
      (await fetch(`${server.url}/health`, { headers: { Origin } })).headers.has(
        'access-control-allow-origin',
      );
    const origins = ['http://localhost:8081', 'https://app.example.com', 'http://localhost.example.com'];
    expect(await Promise.all(origins.map(allowed))).toEqual([true, true, false]);
  });

  test('guesses are limited by email, and calls by address', async () => {
    const guess = (email: string) =>
      backendAt(server.url)
        .signIn({ email, password: 'a guess' })
        .catch(({ status }) => status);
    const email = newEmail();
    const statuses = await Promise.all(Array.from({ length: 12 }, (_, i) => guess(email + ' '.repeat(i))));
    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect(await guess(newEmail())).toBe(401);
    await Promise.all(Array.from({ length: 60 }, () => guess('')));
    expect(await guess(newEmail())).toBe(429);
    expect(server.log()).toBe('');
    await server.stop();
    server = await host.start();
  });

  test('killing the server during pushes loses no acknowledged record', async () => {
    const { token, backend } = await newAccountAt(server.url);
    const acknowledged: string[] = [];
    async function keepPushing() {
      for (;;) {
        acknowledged.push(...(await backend.push(rifles(20))).accepted);
        if (acknowledged.length >= 400) await server.stop('SIGKILL');
      }
    }
    await Promise.allSettled([keepPushing(), keepPushing(), keepPushing()]);
    server = await host.start();
    expect(acknowledged.length).toBeGreaterThanOrEqual(400);
    expect(await idsIn(backendAt(server.url, token))).toEqual(expect.arrayContaining(acknowledged));
  });

  test('after a restore from a backup, a device gives back the records and photos made since', async () => {
    const { token, userId } = await newAccountAt(server.url);
    const backend = () => backendAt(server.url, token);
    async function whileStopped(work: () => void) {
      await server.stop();
      work();
      server = await host.start();
    }
    const backup = `${host.dataDir}-backup`;
    await whileStopped(() => cpSync(host.dataDir, backup, { recursive: true }));
    const device = await testDevice(userId);
    const target = await device.shoot();
    await device.sync(backend());
    await whileStopped(() => {
      rmSync(host.dataDir, { recursive: true });
      cpSync(backup, host.dataDir, { recursive: true });
      rmSync(backup, { recursive: true });
    });
    // Another device gets there first, and takes the account past the lost stamps.
    await backend().push(rifles(5));
    await device.sync(backend());
    expect(await idsIn(backend())).toContain(target.id);
    expect(await backend().getPhoto(target.id)).toEqual(jpegOf(1));
    expect(await device.all()).toHaveLength(6);
  });
});

(TEST_DATABASE_URL ? test : test.skip)(
  'two instances on one PostgreSQL skip no record in a pull',
  async () => {
    const host = await newHost('PostgreSQL');
    try {
      const servers = await Promise.all([host.start(), host.start()]);
      const { token } = await newAccountAt(servers[0].url);
      const backends = servers.map(({ url }) => backendAt(url, token));
      const pushed: string[] = [];
      let pushing = true;
      // Pushes of very different sizes would commit out of order, were they not made to take turns.
      const pushers = Promise.all(
        [100, 1, 3, 40].map(async (size, i) => {
          for (let round = 0; round < 15; round++)
            pushed.push(...(await backends[i % 2]!.push(rifles(size))).accepted);
        }),
      ).finally(() => (pushing = false));
      const pulled: string[] = [];
      for (let since, last = false, turn = 0; !last; turn++) {
        last = !pushing;
        const page = await pullAll(backends[turn % 2]!, { since });
        pulled.push(...page.records.map(({ id }) => id));
        since = page.since;
      }
      await pushers;
      expect(pulled.sort()).toEqual(pushed.sort());
      expect(pulled).toHaveLength(15 * 144);
      const photoId = randomUUID();
      await backends[0]!.putPhoto(photoId, jpegOf(1));
      expect(await backends[1]!.getPhoto(photoId)).toEqual(jpegOf(1));
    } finally {
      await host.remove();
    }
  },
);
