import fc from 'fast-check';
import { photoIdOf } from '@/core/records/fields';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { CallError, noAnswer } from '@/core/sync/CallError';
import { linksOf } from '@/core/sync/links';
import type { Backend } from '@/types/api.types';
import type { AnyRecord } from '@/types/record.types';
import { prepareLaunch } from './exchange';
import { jpegOf } from './testing/samples';
import { signedInDevices } from './testing/testDevice';
import type { TestDevice } from './testing/testDevice';

const DAY_MS = 86_400_000;
const STOCK = 1000;
const ACTS = [
  'add',
  'add',
  'shoot',
  'shoot',
  'edit',
  'edit',
  'edit',
  'delete',
  'undo',
  'replay',
  'away',
] as const;
const SYNCS = [
  'sync',
  'sync',
  'sync',
  'sync',
  'lose request',
  'lose reply',
  'fail',
  'edit in flight',
] as const;

const stepsOf = (extra: string[]) =>
  fc.array(
    fc.record({
      who: fc.nat(2),
      act: fc.constantFrom<string>(...ACTS, ...SYNCS, ...extra),
      pick: fc.nat(1000),
      // No time passing makes ties.
      afterMs: fc.constantFrom(0, 0, 1, 60_000, 30 * DAY_MS),
    }),
    { minLength: 60, maxLength: 60 },
  );
const clockErrors = fc.array(fc.constantFrom(0, 0, 5000, -DAY_MS, 400 * DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

const markOf = (record: AnyRecord) => (record.kind === 'target' ? record.poaX : Number(record['notes']));
const marked = (record: AnyRecord, mark: number) =>
  ({ ...record, ...(record.kind === 'target' ? { poaX: mark } : { notes: String(mark) }) }) as AnyRecord;

/** Plays the steps, lets every device catch up, and returns every version that any of them wrote. */
async function play(skews: number[], steps) {
  const { server, backend, devices } = await signedInDevices(3);
  const written: AnyRecord[] = [];
  const requests: unknown[][] = [];
  const awayUntil = [0, 0, 0];
  let restore = server.backUp();
  let now = Date.UTC(2030, 0);
  let made = 0;
  const id = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

  async function write(device: TestDevice, record: AnyRecord | undefined, deletedAt: string | null = null) {
    if (!record) return;
    await device.save({ ...marked(record, written.length), deletedAt });
    written.push((await device.find(record))!);
  }

  for (const [index, { who, act, pick, afterMs }] of steps.entries()) {
    const device = devices[who]!;
    jest.setSystemTime((now += afterMs) + skews[who]!);
    const all = await device.all();
    const any = (records: AnyRecord[]) => records[pick % records.length];
    const live = (kind?: string) => any(all.filter((one) => !one.deletedAt && (!kind || one.kind === kind)));
    const add = () =>
      [makeFirearm, makeSession, makeAmmunition][pick % 3]!({ id: id(), quantityOnHand: STOCK });
    const push: Backend['push'] = async (records, cursor) => {
      requests.push([...records]);
      if (act === 'lose request') throw noAnswer();
      if (act === 'fail') throw new CallError(500, 'Failed');
      if (act === 'edit in flight' && records.length > 1) await write(device, live());
      const reply = await backend.push(records, cursor);
      if (act === 'lose reply') throw noAnswer();
      return reply;
    };

    if (act === 'add') await write(device, add());
    else if (act === 'edit') await write(device, live());
    else if (act === 'delete') await write(device, live(), new Date().toISOString());
    else if (act === 'undo') await write(device, any(all.filter(({ deletedAt }) => deletedAt)));
    else if (act === 'away') awayUntil[who] = index + 25;
    else if (act === 'replay') await backend.push(requests[pick % requests.length] ?? []);
    else if (act === 'back up') restore = server.backUp();
    else if (act === 'restore') restore();
    else if (act === 'shoot') {
      const [firearmId, ammoId, sessionId] = ['firearm', 'ammunition', 'session'].map(
        (k) => live(k)?.id ?? null,
      );
      const sibling = pick % 2 ? live('target') : undefined;
      const target = makeTarget({
        photoLocalUri: 'photo.jpg',
        id: id(),
        firearmId,
        ammoId,
        sessionId,
        photoId: sibling && photoIdOf(sibling),
      });
      device.photos.set(photoIdOf(target), jpegOf(1));
      await write(device, target);
    } else if (index >= awayUntil[who]!) {
      device.undo = pick % 4 === 0;
      await device.sync({ ...backend, push }).catch((error) => expect(error).toBeInstanceOf(CallError));
    }
  }
  for (const device of [...devices, ...devices]) {
    device.undo = false;
    await prepareLaunch(device.db, '1');
    await device.sync(backend);
  }
  return { written, devices, photos: [...server.accounts[0]!.photos.keys()] };
}

async function check(skews: number[], steps, historyLost: boolean) {
  const { written, devices, photos } = await play(skews, steps);
  const [records, ...others] = await Promise.all(devices.map((device) => device.all()));
  // The photo's address is added on the way out, so the device that took it holds none.
  const comparable = (held: AnyRecord[]) => held.map((record) => ({ ...record, photoRemoteUrl: null }));
  for (const other of others) expect(comparable(other)).toEqual(comparable(records));
  expect(records.filter(({ syncState, deletedAt }) => syncState !== 'synced' || deletedAt)).toEqual([]);

  const byId = new Map(records.map((record) => [record.id, record]));
  const everDeleted = written.filter(({ deletedAt }) => deletedAt);
  for (const id of new Set(written.map((version) => version.id))) {
    const versions = written.filter((version) => version.id === id);
    const latest = versions.filter(({ updatedAt }) =>
      versions.every((other) => other.updatedAt <= updatedAt),
    );
    const kept = byId.get(id);
    // A restored backup may forget a deletion, but never an edit.
    if (!latest.some(({ deletedAt }) => deletedAt))
      expect(latest.map(markOf)).toContain(kept && markOf(kept));
    else if (!historyLost) expect(kept).toBeUndefined();
  }

  const targets = records.filter((record) => record.kind === 'target');
  for (const { id, quantityOnHand } of records.filter((record) => record.kind === 'ammunition')) {
    expect(quantityOnHand).toBe(STOCK - 5 * targets.filter(({ ammoId }) => ammoId === id).length);
  }
  const used = new Set(targets.map(photoIdOf));
  expect(photos.filter((photoId) => !used.has(photoId))).toEqual([]);
  const onceLetGo = everDeleted.filter((record) => record.kind === 'target').map(photoIdOf);
  expect([...used].filter((photoId) => !photos.includes(photoId) && !onceLetGo.includes(photoId))).toEqual(
    [],
  );
  if (!historyLost) expect(targets.flatMap(linksOf).filter((id) => !byId.has(id))).toEqual([]);
  await Promise.all(devices.map(({ db }) => db.destroy()));
}

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] }));
afterEach(() => void jest.useRealTimers());

test.each([
  ['wrong clocks, lost replies, repeats, deletions and absences', []],
  ['all that, and a server restored from backups', ['back up', 'restore']],
])('three devices converge and lose nothing through %s', (_, extra: string[]) =>
  fc.assert(
    fc.asyncProperty(clockErrors, stepsOf(extra), (skews, steps) => check(skews, steps, extra.length > 0)),
    { seed: 7, numRuns: Number(process.env.SIMULATION_RUNS ?? 25), endOnFailure: true },
  ),
);
