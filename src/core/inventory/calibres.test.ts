import { makeAmmunition, makeFirearm } from '@/core/records/testing/makeRecords';
import { ammoOptions } from './ammoOptions';
import { bulletDiameterOf, calibreKey, calibreOf, CALIBRES } from './calibres';

test.each([
  ['.308 Win', ['.308', '308 Win', '308WIN', ' .308 Winchester', '0.308', 'cal. .308']],
  ['9mm Luger', ['9mm', '9 mm', '9x19', '9×19mm']],
  ['6.5 Creedmoor', ['6,5 creedmoor', '6.5CM', '6.5mm Creedmoor']],
  ['.300 Win Mag', ['300 winmag', '.300 Winchester Magnum', '300WM']],
  ['.22 LR', ['22lr', '.22', '.22 Long Rifle']],
  ['.30-06 Springfield', ['30-06', '.30–06 Sprg']],
])('%s is known however it is typed', (name, spellings) => {
  expect(spellings.map(calibreKey)).toEqual(spellings.map(() => name));
});

test('no cartridge is taken for another', () => {
  expect(CALIBRES.map(({ name }) => calibreOf(name))).toEqual(CALIBRES);
  expect(['4.5mm', '4,5 mm', '.45', '5.5 mm', '6.5', '', 'constructor'].map(bulletDiameterOf)).toEqual([
    0.177,
    0.177,
    0.452,
    0.217,
    null,
    null,
    null,
  ]);
});

test("a picker lists the firearm's cartridge first, with what is left, and no archived load but the chosen one", () => {
  const archivedAt = '2026-01-01T00:00:00.000Z';
  const kept = makeAmmunition({ name: 'E', archivedAt });
  const all = [
    makeAmmunition({ name: 'A', caliber: '9mm' }),
    makeAmmunition({ name: 'B', caliber: '7.62x51' }),
    makeAmmunition({ name: 'C', caliber: '308 Win', quantityOnHand: 45, stockKnown: true }),
    makeAmmunition({ name: 'D', caliber: '.308', archivedAt }),
    kept,
  ];
  const options = ammoOptions(all, makeFirearm({ caliber: '.308' }), kept.id);
  expect(options.map(({ label }) => label)).toEqual(['C', 'B', 'A', 'E']);
  expect(options[0].detail).toBe('308 Win · 45 rounds left');
});
