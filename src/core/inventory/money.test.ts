import fc from 'fast-check';
import { amountText, typedMoney } from '@/core/input/typedMoney';
import { costPerRoundText } from './costPerRound';
import { formatMoney } from './money';
import { recipePrice } from './recipe';
import { replay, totalCost } from './replay';
import { lastsText } from './summary';

test.each([
  [24.99, 20, 'USD', '$1.25'],
  [20.1, 20, 'USD', '$1.01'],
  [0, 50, 'EUR', '€0.00'],
  [3333, 20, 'JPY', '¥166.65'],
  [10, 20, 'dollars', '0.50 dollars'],
  [null, 20, 'USD', null],
])('%s for %s in %s is %s a round', (costPerBox, roundsPerBox, currency, text) => {
  expect(costPerRoundText({ costPerBox, roundsPerBox, currency })).toBe(text);
});

test('however a purchase is fired off, the costs and the value left add up to what was paid', () => {
  fc.assert(
    fc.property(
      fc.nat(1e7),
      fc.array(fc.integer({ min: 1, max: 100 })),
      fc.integer({ min: 1, max: 50 }),
      (cents, firings, spare) => {
        const rounds = firings.reduce((sum, fired) => sum + fired, spare);
        const { steps, valueOnHand } = replay(
          { rounds, price: { amount: cents / 100, rounds, currency: 'USD' } },
          firings.map((fired) => ({ type: 'fired', rounds: fired })),
        );
        expect((totalCost(steps).get('USD') ?? 0) + valueOnHand.get('USD')).toBe(cents);
      },
    ),
    { seed: 1 },
  );
});

test('a currency is shown with its own decimals', () => {
  expect(
    formatMoney(
      new Map([
        ['JPY', 3500],
        ['GBP', 123456],
      ]),
    ),
  ).toBe('£1,234.56 + ¥3,500');
});

test.each([
  ['$24.99', 'USD', 24.99],
  ['24,99', 'USD', 24.99],
  [' 24,99 € ', 'eur', 24.99],
  ['USD 1,249.50', '$', 1249.5],
  ['1.249,50', 'EUR', 1249.5],
  ['CA$ 30', 'CAD', 30],
  ['249,- kr', 'NOK', 249],
  ['', 'USD', null],
  ['€24.99', 'USD', 'The currency is USD, not €'],
  ['$24.99', 'GBP', 'The currency is GBP, not $'],
  ['1,000', 'USD', '"1,000" can be read two ways. Type 1000 or 1'],
  ['-5', 'USD', 'Must be 0–10,000,000'],
  ['abc', 'USD', '"abc" is not a number'],
  ['25k', 'USD', '"25k" is not a number'],
])('"%s" in %s reads as %s', (typed, currency, expected) => {
  const { data, error } = typedMoney(currency).safeParse(typed);
  expect(error?.issues[0].message ?? data).toBe(expected);
});

test('an amount that a form shows reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (units) => typedMoney('USD').parse(amountText(units / 1e4)) === units / 1e4),
    { seed: 2, examples: [[123450]] },
  );
});

test('a handload costs its bullet, charge, primer and a share of its case', () => {
  const pack = (amount, size) => ({ amount, size });
  const packs = {
    bullet: pack(45, 100),
    powder: pack(49, 7000),
    primer: pack(90, 1000),
    brass: pack(80, 100),
  };
  expect(recipePrice({ packs, chargeGr: 42, firingsPerCase: 8 }, 'USD')).toEqual({
    amount: 450 + 294 + 90 + 100,
    rounds: 1000,
    currency: 'USD',
  });
});

test('how long stock lasts is given in a fitting unit', () => {
  expect([1, 100, 400, 3000, 0].map((stock) => lastsText(stock, 2))).toEqual([
    'About 1 day',
    'About 7 weeks',
    'About 7 months',
    'About 4 years',
    null,
  ]);
});
