import fc from 'fast-check';
import Papa from 'papaparse';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { csvOf } from './csv';

const read = (kind, ...targets) =>
  Papa.parse(
    csvOf(
      kind,
      targets.map((fields) => ({ day: '2026-05-01', target: makeTarget(), ...fields })),
    ),
    { header: true, delimiter: ',' },
  ).data;

test('a target is a row of numbers, with blanks for what does not exist', () => {
  const ammo = makeAmmunition({ name: 'Lapua "Scenar", 139', lot: 'Ö7', costPerBox: 25 });
  const [two, one] = read(
    'targets',
    {
      target: makeTarget({}, [
        [0, 0],
        [-1, 0],
      ]),
      ammo,
      session: makeSession({ windMph: 0 }),
    },
    { target: makeTarget({}, [[0, 0]]) },
  );
  expect(two).toMatchObject({
    ammunition: ammo.name,
    lot: 'Ö7',
    group_in: '1.308',
    group_moa: '1.2493',
    windage_in: '-0.5',
    wind_mph: '0',
    temperature_f: '',
    cost_per_round: '1.25',
  });
  expect(one).toMatchObject({ group_in: '', mean_radius_moa: '', windage_moa: '0', wind_mph: '' });
});

test('a shot is a row, right of and above its aim', () => {
  expect(
    read('shots', {
      target: makeTarget({}, [
        [3, 4],
        [-3, 4],
      ]),
    }),
  ).toMatchObject([
    { shot: '1', right_in: '3', up_in: '4', from_aim_in: '5', from_centre_in: '3', flyer: 'false' },
    { shot: '2', right_in: '-3' },
  ]);
});

test('no text becomes a formula, or spills into another cell', () => {
  const text = fc
    .array(fc.constantFrom(...'=+-@\t\r\n ",;a1'), { maxLength: 8 })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, (name) => {
      const rows = read('targets', { firearm: makeFirearm({ name }) });
      expect(rows).toMatchObject([{ distance_yd: '100' }]);
      expect([name, `'${name}`]).toContain(rows[0].firearm);
      expect(rows[0].firearm).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
