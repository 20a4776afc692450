import { makeFirearm, makeTarget } from '@/core/records/testing/makeRecords';
import { startSyncer } from './syncer';
import type { Syncer } from './syncer';
import { jpegOf } from './testing/samples';
import { signedInDevices } from './testing/testDevice';

const running: Syncer[] = [];
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function openApp() {
  const { server, backend, devices } = await signedInDevices(1);
  const [device] = devices;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const app = { connected: true, onScreen: true, status: {}, onUnauthorized: jest.fn(), onFault: jest.fn() };
  function launch() {
    const syncer = startSyncer(device, backend, {
      ...app,
      appVersion: '1',
      connected: () => app.connected,
      onScreen: () => app.onScreen,
      onStatus: (status) => Object.assign(app.status, status),
    });
    running.push(syncer);
    return syncer;
  }
  const syncer = launch();
  await pass(1);
  server.calls = [];
  async function save(record = makeFirearm()) {
    await device.save(record);
    syncer.nudge();
    return async () => (await device.find(record))?.syncState;
  }
  return { server, backend, device, app, syncer, launch, save };
}

afterEach(async () => {
  const stopped = Promise.all(running.splice(0).map((syncer) => syncer.stop()));
  await pass(60);
  await stopped;
  jest.useRealTimers();
});

test('an edit goes out at once with its photo, and one from elsewhere arrives by itself', async () => {
  const { backend, device, app, save } = await openApp();
  const target = makeTarget({ photoLocalUri: 'photo.jpg' });
  device.photos.set(target.id, jpegOf(1));
  const state = await save(target);
  await pass(1);
  expect([await state(), await backend.getPhoto(target.id)]).toEqual(['synced', jpegOf(1)]);
  await backend.push([makeFirearm()]);
  await pass(4);
  expect(await device.all()).toHaveLength(2);
  expect(app.status).toMatchObject({ link: 'idle', changes: 0, photos: 0, lastSyncedAt: expect.any(String) });
});

test('a slow call is given up after 15 s, and the record stays pending', async () => {
  const { server, app, save } = await openApp();
  server.delayMs = 20_000;
  const state = await save();
  await pass(14);
  expect(app.status).toMatchObject({ link: 'idle', changes: 1 });
  await pass(2);
  expect([await state(), app.status]).toMatchObject(['pending', { link: 'unreachable' }]);
  server.delayMs = 0;
  await pass(3);
  expect(await state()).toBe('synced');
  expect(app.onFault).not.toHaveBeenCalled();
});

test('retries back off up to a minute, however much is edited', async () => {
  const { server, save } = await openApp();
  server.failWith = null;
  for (let second = 0; second < 120; second += 5) {
    await save();
    await pass(5);
  }
  expect(server.calls.length).toBeLessThanOrEqual(8);
  server.failWith = undefined;
  const state = await save();
  await pass(60);
  expect(await state()).toBe('synced');
});

test('a 5xx sets error until the next launch, and is reported once', async () => {
  const { server, app, syncer, launch, save } = await openApp();
  server.failWith = 503;
  const state = await save();
  await pass(10);
  server.failWith = undefined;
  await pass(120);
  expect([await state(), app.status]).toMatchObject(['error', { failed: 1 }]);
  expect(app.onFault).toHaveBeenCalledTimes(1);
  await syncer.stop();
  launch();
  await pass(1);
  expect([await state(), app.status]).toMatchObject(['synced', { failed: 0 }]);
});

test('a 401 asks for a sign-out and keeps the record', async () => {
  const { server, app, save } = await openApp();
  server.failWith = 401;
  const state = await save();
  await pass(1);
  expect(app.onUnauthorized).toHaveBeenCalled();
  expect(await state()).toBe('pending');
});

test('it makes no calls while offline, and does not poll while out of sight', async () => {
  const { server, app, syncer, save } = await openApp();
  app.connected = false;
  const state = await save();
  await pass(60);
  expect([server.calls, app.status]).toMatchObject([[], { link: 'unreachable', changes: 1 }]);
  Object.assign(app, { connected: true, onScreen: false });
  syncer.wake();
  await pass(60);
  expect([await state(), server.calls]).toEqual(['synced', ['push', 'pull']]);
});
