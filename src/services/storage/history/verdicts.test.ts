import { conditionOf } from '@/core/history/dimensions';
import { shiftText, sideFacts } from '@/core/history/sideFacts';
import { sidesOf } from '@/core/history/sides';
import { trendVerdict } from '@/core/history/trendVerdict';
import { verdictOn } from '@/core/history/verdict';
import { makeHistory } from '@/core/records/testing/makeHistory';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { shapedGroup } from '@/core/stats/testing/shapedGroup';
import { deleteRecords, restoreRecords, saveRecords } from '../records';
import { readCells, readSessionSums, readTimeline } from './sums';
import { storeWith } from './testing/storeWith';

const UNITS = { mils: false, metric: false };
const ALL = { filter: {}, flyers: true };
const [rifle, pistol] = [makeFirearm({ name: 'Rifle' }), makeFirearm({ name: 'Pistol' })];
const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((name, index) =>
  makeAmmunition({ name, costPerBox: 20 + 5 * index }),
);
const GEAR = [rifle, pistol, a, b, c, d];

/** Groups of one shape, so that a ratio of sizes is exact. */
const groups = (count, ammo, size, fields = {}) =>
  Array.from({ length: count }, () =>
    makeTarget({ firearmId: rifle.id, ammoId: ammo?.id ?? null, ...fields }, shapedGroup(size)),
  );

async function compareIn(db, dimension = 'ammoId', flyers = true) {
  const pooled = await readCells(db, { filter: {}, flyers }, conditionOf(dimension));
  const sides = sidesOf(pooled, dimension, UNITS);
  const verdict = verdictOn(sides, dimension, flyers);
  return { ...verdict, ...pooled, sides, sentences: verdict.findings.map(({ sentence }) => sentence) };
}
const compare = async (records, ...how) => compareIn(await storeWith([...GEAR, ...records]), ...how);

test('a clear gap names a winner, a small one asks for shots, and none says how alike they are', async () => {
  const said = async (size) => (await compare([...groups(10, a, 1), ...groups(10, b, size)])).sentences;
  expect(await said(0.6)).toEqual(['B is 40% tighter (25–52%)']);
  expect(await said(0.85)).toEqual(['Too close to call: about 200 more shots of each would tell']);
  expect(await said(1)).toEqual(['Too close to call: they are likely within 20% of each other']);
});

test('a load is not credited with the better firearm', async () => {
  const inPistol = { firearmId: pistol.id };
  const uneven = await compare([
    ...groups(18, a, 1),
    ...groups(2, a, 6, inPistol),
    ...groups(2, b, 1),
    ...groups(18, b, 6, inPistol),
  ]);
  expect(uneven.findings[0].outcome).toBe('close');
  const partly = await compare([...groups(10, a, 1), ...groups(10, b, 0.6), ...groups(4, b, 6, inPistol)]);
  expect(partly.sentences).toEqual(['B is 40% tighter (25–52%)']);
  expect(partly.leftOut).toBe('Left out: 4 groups whose firearm or distance no other side shares.');
  const apart = await compare([...groups(10, a, 1), ...groups(10, b, 0.5, { distanceYd: 50 })]);
  expect(apart.sentences).toEqual(['No verdict: no two sides were shot with the same firearm and distance']);
  expect(apart.sides.map(({ sums }) => sums.shots)).toEqual([50, 50]);
});

test('doubtful groups show in the figures and stay out of the verdict, and drafts are in neither', async () => {
  const { sentences, leftOut, sides } = await compare([
    ...groups(9, a, 1),
    ...groups(1, a, 1, { shotsFired: 6, shotsOffPaper: 1 }),
    ...groups(10, b, 0.6),
    ...groups(2, b, 9, { shotsFired: 7 }),
    ...groups(1, b, 9, { shotsFired: 3 }),
    ...groups(1, b, 9, { reviewed: false }),
    ...groups(5, b, 9, { status: 'draft' }),
    ...groups(3, null, 0.1),
  ]);
  expect(sentences).toEqual(['B is 40% tighter (25–52%)']);
  expect(leftOut).toBe(
    'Left out: 2 groups with fewer holes than shots; 1 group with more holes than shots; 1 group not reviewed yet; 3 groups with no ammunition recorded.',
  );
  expect(sides.map(({ name, sums }) => [name, sums.groups])).toEqual([
    ['A', 10],
    ['B', 14],
    ['No ammunition', 3],
  ]);
});

test('several sides give one sentence for each set that can be compared', async () => {
  const three = (second) => compare([...groups(10, a, 0.5), ...groups(10, b, second), ...groups(10, c, 1.2)]);
  expect((await three(1)).sentences).toEqual(['A is the tightest of 3: 50% tighter than B (38–60%)']);
  expect((await three(0.55)).sentences[0]).toMatch(
    /^A is 58% tighter than C .*, but too close to call against B$/,
  );
  const inPistol = { firearmId: pistol.id };
  const two = await compare([
    ...groups(10, a, 0.5),
    ...groups(10, b, 1),
    ...groups(3, c, 5, inPistol),
    ...groups(3, d, 5, inPistol),
  ]);
  expect(two.sentences).toEqual([
    'A is 50% tighter than B (38–60%)',
    expect.stringMatching(/^Too close to call between . and .:/),
  ]);
});

test('a missing condition is a side of its own, never a calm day, and follows an edit', async () => {
  const sessions = [0, 5, 5.1, null].map((windMph) => makeSession({ windMph }));
  const shot = sessions.flatMap(({ id, windMph }) => groups(6, a, windMph > 5 ? 2 : 1, { sessionId: id }));
  const db = await storeWith([...GEAR, ...sessions, ...shot, ...groups(1, a, 1)]);
  const counts = async () =>
    (await compareIn(db, 'wind')).sides.map(({ name, sums }) => `${name}: ${sums.groups}`);
  expect(await counts()).toEqual(['Wind 0–5 mph: 12', 'Wind over 5 mph: 6', 'Not recorded: 7']);
  expect((await compareIn(db, 'wind')).sentences[0]).toMatch(/^Wind 0–5 mph is 50% tighter/);
  await saveRecords(db, [{ ...sessions[3], windMph: 9 }]);
  expect(await counts()).toEqual(['Wind 0–5 mph: 12', 'Wind over 5 mph: 12', 'Not recorded: 1']);
});

test('flyers count unless they are turned off, and the sums follow edits, deletion and undo', async () => {
  const [plain] = groups(1, a, 1);
  const flown = { ...plain, shots: plain.shots.map((shot) => ({ ...shot, flyer: shot.index === 1 })) };
  const db = await storeWith([...GEAR, plain]);
  const shots = async () =>
    [await compareIn(db), await compareIn(db, 'ammoId', false)].map(({ sides }) => sides[0]?.sums.shots);
  expect(await shots()).toEqual([5, 5]);
  await saveRecords(db, [flown]);
  expect(await shots()).toEqual([5, 4]);
  await deleteRecords(db, [plain.id]);
  expect(await shots()).toEqual([undefined, undefined]);
  await restoreRecords(db, [plain.id]);
  expect(await shots()).toEqual([5, 4]);
});

test('a side shows its sizes, impact, shift and cost, and a single shot adds no size', async () => {
  const pair = (inches, ammo) => makeTarget({ firearmId: rifle.id, ammoId: ammo.id }, inches);
  const { sides, catalog } = await compare([
    pair(
      [
        [0, 0],
        [1, 0],
      ],
      a,
    ),
    pair(
      [
        [-1, 0],
        [1, 0],
      ],
      a,
    ),
    pair([[-1, 0]], a),
    pair(shapedGroup(3, 1.047), b),
  ]);
  expect(Object.fromEntries(sideFacts(sides[0], catalog, UNITS))).toMatchObject({
    'Average group': '1.73 MOA',
    'Best group': '1.25 MOA',
    'From aim': '0.00, 0.00 MOA',
    'Cost per round': '$1.00',
  });
  expect(shiftText(sides[1], sides, 'ammoId', UNITS)).toBe('Point of impact shifts 0.00, 1.00 U MOA from A');
});

test('shots through one hole give no verdict and no NaN', async () => {
  const { findings, sides } = await compare([...groups(3, a, 0), ...groups(3, b, 1)]);
  expect(findings[0].outcome).toBe('none');
  expect(sides[0].sigma.value).toBeCloseTo(0);
});

test('a trend is read within each distance', async () => {
  const trend = async (fieldsAt, sizeAt) => {
    const sessions = [1, 2, 3, 4, 5, 6, 7, 8].map((month) => makeSession({ date: `2026-0${month}-01` }));
    const shot = sessions.flatMap(({ id }, n) => groups(3, a, sizeAt(n), { sessionId: id, ...fieldsAt(n) }));
    return trendVerdict(await readSessionSums(await storeWith([...sessions, ...shot]), ALL), true).headline;
  };
  expect(
    await trend(
      () => ({}),
      (n) => 2 - n / 6,
    ),
  ).toBe('Improving');
  expect(
    await trend(
      () => ({}),
      (n) => 1 + n / 4,
    ),
  ).toBe('Getting worse');
  expect(
    await trend(
      (n) => ({ distanceYd: n < 4 ? 100 : 300 }),
      (n) => (n < 4 ? 1 : 9),
    ),
  ).toBe('No clear change');
});

test('the chart has a dot for each sized target, and averages when there are too many', async () => {
  const few = await readTimeline(
    await storeWith([...makeHistory(20).records, makeTarget({}, [[0, 0]])]),
    ALL,
  );
  expect([few.targets.length, few.line.length, few.lineBy]).toEqual([20, 3, 'day']);
  const many = await readTimeline(await storeWith(makeHistory(1000).records), ALL);
  expect([many.targets, many.lineBy]).toEqual([null, 'month']);
  expect(many.line.at(-1).opens).toEqual({ fromDay: '2026-11-01', toDay: '2026-11-30' });
});
