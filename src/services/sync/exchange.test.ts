import { randomUUID } from 'node:crypto';
import { blankEntry } from '@/core/records/blanks';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { noAnswer } from '@/core/sync/CallError';
import { readBacklog } from './backlog';
import { prepareLaunch } from './exchange';
import { copyRecords, wipeDevice } from './ownership';
import { purgeDeleted } from './purge';
import { jpegOf } from './testing/samples';
import { signedInDevices, testDevice } from './testing/testDevice';

test('two devices that each fire 5 of 50 rounds offline both end at 40', async () => {
  const { backend, devices } = await signedInDevices(2);
  const ammo = makeAmmunition({ quantityOnHand: 50 });
  await devices[0]!.save(ammo);
  for (const device of devices) await device.sync(backend);
  for (const device of devices) await device.save(makeTarget({ ammoId: ammo.id }));
  for (const device of [...devices, ...devices]) await device.sync(backend);
  for (const device of devices) expect(await device.find(ammo)).toMatchObject({ quantityOnHand: 40 });
});

test('an edit made during a push stays pending', async () => {
  const { backend, devices } = await signedInDevices(1);
  const [device] = devices;
  const rifle = makeFirearm();
  await device.save(rifle);
  const push = jest.fn().mockRejectedValue(noAnswer());
  push.mockImplementationOnce(async (records) => {
    await device.save({ ...rifle, name: 'Edited' });
    return backend.push(records);
  });
  await expect(device.sync({ ...backend, push })).rejects.toThrow('did not answer');
  expect(await device.find(rifle)).toMatchObject({ name: 'Edited', syncState: 'pending' });
});

test('a rejected record is named with its reason, blocks no other, and is tried at the next launch', async () => {
  const { backend, devices } = await signedInDevices(1);
  const [device] = devices;
  const [good, bad] = [makeFirearm(), makeFirearm({ name: 'Refused' })];
  await device.save(good, bad);
  const spoil = (record) => (record.id === bad.id ? { ...record, type: 'cannon' } : record);
  await device.sync({ ...backend, push: (records) => backend.push(records.map(spoil)) });
  expect(await device.find(good)).toMatchObject({ syncState: 'synced' });
  expect(await readBacklog(device.db)).toMatchObject({
    failed: 1,
    problems: [{ name: 'Refused', reason: expect.stringContaining('type') }],
  });
  await prepareLaunch(device.db, '1');
  await device.sync(backend);
  expect(await readBacklog(device.db)).toMatchObject({ changes: 0, failed: 0 });
});

test('a deletion waits for its undo, then reaches the other device and is purged on both', async () => {
  const { backend, devices } = await signedInDevices(2);
  const [here, there] = devices;
  const target = makeTarget();
  await here.save(target);
  for (const device of devices) {
    device.photos.set(target.id, jpegOf(1));
    await device.sync(backend);
  }
  await here.remove(target);
  here.undo = true;
  for (const device of devices) await device.sync(backend);
  expect(await there.find(target)).toMatchObject({ deletedAt: null });
  here.undo = false;
  for (const device of devices) {
    await device.sync(backend);
    expect([await device.all(), device.photos.size]).toEqual([[], 0]);
  }
});

test('a record that this version cannot read blocks nothing, and an update reads everything again', async () => {
  const { backend, devices } = await signedInDevices(1);
  const [device] = devices;
  const [known, newer] = [makeFirearm(), makeSession()];
  await backend.push([newer, known]);
  const disguise = (record) => (record.id === newer.id ? { ...record, kind: 'match' } : record);
  await prepareLaunch(device.db, '1');
  await device.sync({
    ...backend,
    pull: (cursor) => backend.pull(cursor).then((page) => ({ ...page, records: page.records.map(disguise) })),
  });
  expect([await device.all(), await readBacklog(device.db)]).toMatchObject([
    [{ id: known.id }],
    { unreadable: 1 },
  ]);
  await prepareLaunch(device.db, '2');
  await device.sync(backend);
  expect(await device.all()).toHaveLength(2);
  expect(await readBacklog(device.db)).toMatchObject({ unreadable: 0 });
});

test('a photo that fails holds up no other, and a refused one is shown', async () => {
  const { backend, devices } = await signedInDevices(1);
  const [device] = devices;
  await device.shoot({}, Uint8Array.of(1, 2, 3));
  const fine = await device.shoot();
  await expect(device.sync({ ...backend, putPhoto: () => Promise.reject(noAnswer()) })).rejects.toThrow();
  expect(await readBacklog(device.db)).toMatchObject({ changes: 0, photos: 2, failed: 0 });
  await expect(device.sync(backend)).rejects.toMatchObject({ status: 415 });
  await device.sync(backend);
  expect(await backend.getPhoto(fine.id)).toEqual(jpegOf(1));
  expect(await readBacklog(device.db)).toMatchObject({
    photos: 1,
    problems: [{ name: expect.stringContaining('Photo of') }],
  });
});

test('a photo is uploaded even if its target was overtaken before any reply came', async () => {
  const { server, backend, devices } = await signedInDevices(1);
  const [device] = devices;
  const target = await device.shoot();
  server.failWith = 500;
  await expect(device.sync(backend)).rejects.toThrow();
  server.failWith = undefined;
  await backend.push([{ ...target, updatedAt: '2100-01-01T00:00:00.000Z' }]);
  await device.sync(backend);
  expect(await backend.getPhoto(target.id)).toEqual(jpegOf(1));
});

describe('with no account', () => {
  test('the first account to sign in gets what is there, and nothing that was deleted', async () => {
    const { backend, userId } = await signedInDevices(0);
    const device = await testDevice();
    const [kept, dropped] = [await device.shoot(), await device.shoot()];
    await device.remove(dropped);
    await device.claim(userId);
    expect(await readBacklog(device.db)).toMatchObject({ changes: 2 });
    await device.sync(backend);
    expect(await device.all()).toMatchObject([{ id: kept.id, ownerId: userId, syncState: 'synced' }]);
    expect([await backend.getPhoto(kept.id), await backend.getPhoto(dropped.id)]).toEqual([jpegOf(1), null]);
  });

  test('a photo is purged with its last target, once the undo is over', async () => {
    const device = await testDevice();
    const first = makeTarget();
    const second = makeTarget({ photoId: first.id });
    device.photos.set(first.id, jpegOf(1));
    await device.save(first, second);
    await device.remove(first);
    await purgeDeleted(device);
    await device.remove(second);
    device.undo = true;
    await purgeDeleted(device);
    expect([await device.all(), device.photos.size]).toMatchObject([[{ id: second.id }], 1]);
    device.undo = false;
    await purgeDeleted(device);
    expect([await device.all(), device.photos.size]).toEqual([[], 0]);
  });

  test('purged gear leaves its targets unlinked, and its rounds with the other side', async () => {
    const device = await testDevice();
    const [rifle, ammo] = [makeFirearm(), makeAmmunition()];
    const target = makeTarget({ firearmId: rifle.id, ammoId: ammo.id });
    const entry = (type, firearmId) => ({
      ...blankEntry(randomUUID(), type, target.createdAt),
      ammoId: ammo.id,
      firearmId,
      rounds: 10,
    });
    const purchase = entry('purchase', null);
    await device.save(rifle, ammo, target, purchase, entry('fired', rifle.id));
    await device.remove(ammo);
    await purgeDeleted(device);
    expect(await device.find(target)).toMatchObject({ ammoId: null, firearmId: rifle.id });
    expect(await device.find(rifle)).toMatchObject({ totalRounds: 15 });
    expect(await device.find(purchase)).toBeUndefined();
  });

  test('records join an account that has a store already, and a wipe leaves no row or photo', async () => {
    const { backend, userId, devices } = await signedInDevices(1);
    const unowned = await testDevice();
    const target = await unowned.shoot();
    await copyRecords(unowned.db, devices[0]!.db, userId);
    await devices[0]!.sync(backend);
    expect((await backend.pull()).records).toMatchObject([{ id: target.id }]);
    await wipeDevice(unowned);
    const live = await unowned.db.selectFrom('liveTargets').selectAll().execute();
    expect([await unowned.all(), live, unowned.photos.size]).toEqual([[], [], 0]);
  });
});
