import { randomUUID } from 'node:crypto';
import { backendAt } from '@/api/backend';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { MemoryBackend } from '@/services/sync/testing/memoryBackend';
import { jpegOf, newEmail } from '@/services/sync/testing/samples';
import type { Backend } from '@/types/api.types';
import { newAccount, pullAll } from './testing/accounts';
import { newHost, TEST_DATABASE_URL } from './testing/hosts';
import type { Host } from './testing/hosts';

const day = (n: number) => `2030-01-0${n}T00:00:00.000Z`;
const deleted = (record, on = 5) => ({ ...record, updatedAt: day(on), deletedAt: day(on) });
const refusedWith = (status: number, call: Promise<unknown>) =>
  expect(call).rejects.toMatchObject({ status });

for (const kind of ['the stand-in', 'PGlite', 'PostgreSQL'] as const) {
  (kind === 'PostgreSQL' && !TEST_DATABASE_URL ? describe.skip : describe)(`the API on ${kind}`, () => {
    let connect: (token?: string) => Backend;
    let contents: () => Promise<string>;
    let host: Host | undefined;
    const account = () => newAccount(connect);
    const held = async (backend: Backend) => (await pullAll(backend)).records;

    beforeAll(async () => {
      if (kind === 'the stand-in') {
        const server = new MemoryBackend();
        connect = (token) => server.as(token);
        contents = async () => JSON.stringify(server.accounts);
        return;
      }
      host = await newHost(kind);
      const { url } = await host.start();
      connect = (token) => backendAt(url, token);
      contents = host.contents;
    });
    afterAll(() => host?.remove());

    test('an email is one account, whatever its case or stray spaces', async () => {
      const { email, password, userId } = await account();
      const typed = { email: ` ${email.toUpperCase()} `, password };
      expect(await connect().signIn(typed)).toEqual({ userId, token: expect.any(String) });
      await refusedWith(409, connect().signUp(typed));
      await refusedWith(401, connect().signIn({ email, password: 'another one' }));
      await refusedWith(401, connect().signIn({ email: newEmail(), password }));
      await refusedWith(400, connect().signUp({ email: newEmail(), password: 'short' }));
      await refusedWith(400, connect().signUp({ email: 'no\0body@example.com', password }));
    });

    test('signing out ends that token only, and no call works without one', async () => {
      const { backend, ...credentials } = await account();
      const other = connect((await connect().signIn(credentials)).token);
      await backend.signOut();
      await other.pull();
      for (const caller of [backend, connect()]) {
        await refusedWith(401, caller.pull());
        await refusedWith(401, caller.push([]));
        await refusedWith(401, caller.putPhoto(randomUUID(), jpegOf(1)));
        await refusedWith(401, caller.getPhoto(randomUUID()));
        await refusedWith(401, caller.deleteAccount());
      }
    });

    test('a recovery code works once, and signs every device out', async () => {
      const { backend, email, password, recoveryCode, userId } = await account();
      const reset = { email, password: 'a new password', recoveryCode: ` ${recoveryCode!.toLowerCase()} ` };
      await refusedWith(401, connect().reset({ ...reset, recoveryCode: 'AAAA' }));
      const grant = await connect().reset(reset);
      expect(grant).toMatchObject({ userId, recoveryCode: expect.not.stringContaining(recoveryCode!) });
      await connect(grant.token).pull();
      await connect().signIn(reset);
      await refusedWith(401, backend.pull());
      await refusedWith(401, connect().reset(reset));
      await refusedWith(401, connect().signIn({ email, password }));
    });

    test('a record comes back as it was sent, under its true owner', async () => {
      const { backend, userId } = await account();
      const { click, archivedAt, openingRounds, ...plain } = makeFirearm({ notes: `'; -- \0 \ud800 🎯` });
      await backend.push([{ ...plain, ownerId: 'someone else' }]);
      expect(await held(backend)).toEqual([{ ...plain, ownerId: userId, syncState: 'synced' }]);
    });

    test('the later version wins, and a late push of an old edit is still pulled', async () => {
      const { backend } = await account();
      const rifle = makeFirearm({ updatedAt: day(2) });
      await backend.push([rifle]);
      const { since } = await backend.pull();
      await backend.push([rifle]);
      expect(await backend.pull({ since })).toEqual({ records: [], since, more: false });
      const late = makeSession({ updatedAt: day(1) });
      // Later as text, but earlier as a time.
      await backend.push([{ ...rifle, name: 'Older', updatedAt: '2030-01-02T01:00:00+02:00' }, late]);
      expect((await backend.pull({ since })).records).toMatchObject([{ name: rifle.name }, { id: late.id }]);
    });

    test('a tie ends the same in either order, whatever the caches say', async () => {
      const { backend } = await account();
      const [first, second] = [makeAmmunition(), makeAmmunition()];
      const versions = [
        { notes: 'a', quantityOnHand: 99 },
        { notes: 'b', quantityOnHand: 1 },
      ];
      for (const turn of [0, 1]) {
        await backend.push([
          { ...first, ...versions[turn] },
          { ...second, ...versions[1 - turn] },
        ]);
      }
      expect(await held(backend)).toMatchObject([{ notes: 'b' }, { notes: 'b' }]);
    });

    test('a bad record is refused with its reason, and blocks no other', async () => {
      const { backend } = await account();
      const good = makeFirearm();
      const bad = [
        makeFirearm({ name: '' }),
        { ...makeFirearm(), kind: 'chronograph' },
        { ...makeFirearm(), extra: 'x'.repeat(300_000) },
        { ...makeFirearm(), extra: JSON.parse('['.repeat(100) + ']'.repeat(100)) },
        { ...makeFirearm(), id: '../photos' },
        makeSession({ id: good.id }),
      ];
      const { accepted, rejected } = await backend.push([null, good, ...bad]);
      expect(accepted).toEqual([good.id]);
      expect(rejected.map(({ id }) => id).sort()).toEqual([null, ...bad.map(({ id }) => id)].sort());
      expect(rejected).toContainEqual({ id: bad[0]!.id, reason: expect.stringMatching(/^name: /) });
      await refusedWith(400, backend.push(Array(501).fill(good)));
    });

    test('a field from a newer app survives an edit by an older one', async () => {
      const { backend } = await account();
      const rifle = makeFirearm({ updatedAt: day(1) });
      await backend.push([{ ...rifle, muzzleDevice: 'brake' }]);
      await backend.push([{ ...rifle, name: 'Renamed', updatedAt: day(2) }]);
      expect(await held(backend)).toMatchObject([{ name: 'Renamed', muzzleDevice: 'brake' }]);
    });

    test('pages hold every record once', async () => {
      const { backend } = await account();
      const rifles = Array.from({ length: 1000 }, (_, i) =>
        makeFirearm({ notes: i < 300 ? 'x'.repeat(5000) : '' }),
      );
      await backend.push(rifles.slice(0, 500));
      await backend.push(rifles.slice(500));
      expect((await backend.pull()).more).toBe(true);
      expect((await held(backend)).map(({ id }) => id)).toEqual(rifles.map(({ id }) => id));
    });

    test('a deletion keeps only the id and times, beats an older copy and unlinks targets', async () => {
      const { backend, userId } = await account();
      const rifle = makeFirearm();
      const [before, after] = [makeTarget({ firearmId: rifle.id }), makeTarget({ firearmId: rifle.id })];
      await backend.push([rifle, before]);
      await backend.push([deleted(rifle)]);
      await backend.push([{ ...rifle, updatedAt: day(4) }, after]);
      const records = await held(backend);
      const { id, createdAt } = rifle;
      const times = { createdAt, updatedAt: day(5), deletedAt: day(5) };
      expect(records).toContainEqual({ id, kind: 'firearm', ...times, ownerId: userId, syncState: 'synced' });
      expect(records.filter((record) => record.kind === 'target')).toMatchObject(
        [before, after].map(({ updatedAt }) => ({ firearmId: null, deletedAt: null, updatedAt })),
      );
    });

    test('a stamp that it never gave shows that history was lost', async () => {
      const { backend } = await account();
      const { seen } = await backend.push([makeFirearm()]);
      await backend.pull({ since: seen, seen });
      const unknown = String(Number(seen) + 1);
      await refusedWith(409, backend.pull({ since: unknown }));
      await refusedWith(409, backend.push([], { seen: unknown }));
    });

    test('a shared photo is stored once, and goes with its last target', async () => {
      const { backend } = await account();
      const first = makeTarget();
      const second = makeTarget({ photoId: first.id });
      expect((await backend.push([first, second])).missingPhotos).toEqual([first.id]);
      await backend.putPhoto(second.id, jpegOf(1));
      expect((await backend.push([deleted(first), second])).missingPhotos).toEqual([]);
      expect(await backend.getPhoto(first.id)).toEqual(jpegOf(1));
      await backend.push([deleted(second)]);
      expect(await backend.getPhoto(first.id)).toBeNull();
      await refusedWith(410, backend.putPhoto(first.id, jpegOf(1)));
    });

    test('an upload moves the history on, so that its loss can be noticed', async () => {
      const { backend } = await account();
      const target = makeTarget();
      const { seen: since } = await backend.push([target]);
      await backend.putPhoto(target.id, jpegOf(1));
      expect((await backend.pull({ since })).records).toMatchObject([{ id: target.id }]);
    });

    test('only a JPEG is a photo', async () => {
      const { backend } = await account();
      for (const text of [
        '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
        '\xff\xd8\xffjunk',
        '',
      ]) {
        await refusedWith(415, backend.putPhoto(randomUUID(), Buffer.from(text, 'latin1')));
      }
    });

    // This one stops the server, so it comes last.
    test('accounts that send the same ids stay apart, and a deleted one leaves no row or file', async () => {
      const [leaving, staying] = [await account(), await account()];
      const target = makeTarget();
      await leaving.backend.push([target]);
      await leaving.backend.putPhoto(target.id, jpegOf(1));
      expect(await held(staying.backend)).toEqual([]);
      expect(await staying.backend.getPhoto(target.id)).toBeNull();
      await staying.backend.push([{ ...target, distanceYd: 300, updatedAt: day(1) }]);
      await staying.backend.putPhoto(target.id, jpegOf(2));
      expect(await held(leaving.backend)).toMatchObject([{ distanceYd: 100 }]);
      expect(await leaving.backend.getPhoto(target.id)).toEqual(jpegOf(1));

      await leaving.backend.deleteAccount();
      await refusedWith(401, connect().signIn(leaving));
      expect(await staying.backend.getPhoto(target.id)).toEqual(jpegOf(2));
      const left = await contents();
      expect([leaving.userId, leaving.email, staying.userId].map((text) => left.includes(text))).toEqual([
        false,
        false,
        true,
      ]);
      if (!host) return;
      expect(left).toContain('$argon2id$');
      for (const secret of [staying.password, staying.token, staying.recoveryCode!]) {
        expect(left.includes(secret)).toBe(false);
      }
    });
  });
}
