import fc from 'fast-check';
import { bandsOf } from '@/core/history/bands';
import { makeHistory } from '@/core/records/testing/makeHistory';
import { makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { deleteRecords } from '../records';
import { countTargets, targetPage } from './targetPages';
import { storeWith } from './testing/storeWith';

async function allPages(db, filter) {
  const pages = [];
  let cursor = null;
  do {
    const { items, next } = await targetPage(db, filter, cursor);
    pages.push(items.map(({ target }) => target.id));
    cursor = next;
  } while (cursor);
  return pages;
}

test('pages hold 30, and equal times drop and repeat nothing', async () => {
  const targets = Array.from({ length: 90 }, () => makeTarget({ createdAt: '2026-05-01T10:00:00.000Z' }));
  const pages = await allPages(await storeWith(targets), {});
  expect(pages.map((page) => page.length)).toEqual([30, 30, 30]);
  expect(pages.flat()).toEqual(
    targets
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
});

test('any combination of filters lists and counts exactly the targets that match', async () => {
  const { records, targets, sessions, firearms, ammunition } = makeHistory(120);
  const db = await storeWith(records);
  const idOf = (some) => fc.constantFrom(...some.map(({ id }) => id));
  const day = fc.constantFrom(...sessions.map(({ date }) => date));
  const filters = fc.record(
    {
      firearmId: idOf(firearms),
      ammoId: idOf(ammunition),
      sessionId: idOf(sessions),
      fromDay: day,
      toDay: day,
      distanceYd: fc.constantFrom(50, 100),
      wind: fc.constantFrom(0, 1, null),
    },
    { requiredKeys: [] },
  );
  const matches = (target, { fromDay = '0', toDay = '9', ...equal }) => {
    const session = sessions.find(({ id }) => id === target.sessionId);
    const facts = { ...target, ...bandsOf(session) };
    return (
      session.date >= fromDay &&
      session.date <= toDay &&
      Object.keys(equal).every((key) => facts[key] === equal[key])
    );
  };
  const few = filters.chain((all) => fc.subarray(Object.entries(all)).map(Object.fromEntries));
  await fc.assert(
    fc.asyncProperty(few, async (filter) => {
      const expected = targets.filter((target) => matches(target, filter)).map(({ id }) => id);
      expect((await allPages(db, filter)).flat()).toEqual(expected.reverse());
      expect(await countTargets(db, filter)).toBe(expected.length);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a target outlives its firearm and session, unlinked and dated by its photo', async () => {
  const [firearm, session] = [makeFirearm(), makeSession({ date: '2026-05-01', windMph: 3 })];
  const capturedAt = new Date(2026, 5, 9, 23, 59).toISOString();
  const db = await storeWith([
    firearm,
    session,
    makeTarget({ firearmId: firearm.id, sessionId: session.id, capturedAt }),
  ]);
  const orphan = { firearmId: null, wind: null, fromDay: '2026-06-09', toDay: '2026-06-09' };
  expect(await countTargets(db, orphan)).toBe(0);
  await deleteRecords(db, [firearm.id, session.id]);
  expect((await targetPage(db, orphan, null)).items.map(({ day }) => day)).toEqual(['2026-06-09']);
});
