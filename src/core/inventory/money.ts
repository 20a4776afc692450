import type { Price } from '@/types/gear.types';

/** Whole minor units, such as cents, by currency. Two currencies are never added together. */
export type Money = ReadonlyMap<string, number>;
export const NO_MONEY: Money = new Map();

/** An amount is exact to this many decimals, which a handload's price needs. */
export const AMOUNT_DECIMALS = 4;

const formats = new Map<string, Intl.NumberFormat>();

/** The currency field is free text on the wire, and Intl takes only three-letter codes. */
const isCode = (currency: string): boolean => /^[a-z]{3}$/i.test(currency);

function formatOf(currency: string, decimals?: number): Intl.NumberFormat {
  const key = `${currency} ${decimals}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en-US', {
      ...(isCode(currency) && { style: 'currency', currency }),
      ...(decimals !== undefined && { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
    });
  formats.set(key, format);
  return format;
}

const minorDecimals = new Map<string, number>();

/** 2 for the dollar, 0 for the yen. */
function decimalsOf(currency: string): number {
  let decimals = minorDecimals.get(currency);
  if (decimals === undefined) {
    decimals = isCode(currency) ? (formatOf(currency).resolvedOptions().maximumFractionDigits ?? 2) : 2;
    minorDecimals.set(currency, decimals);
  }
  return decimals;
}

/** What so many rounds cost, in whole units of the last decimal. Integer arithmetic; a half rounds up. */
export function costOf(price: Price, rounds: number, decimals: number = decimalsOf(price.currency)): number {
  const total = BigInt(Math.round(price.amount * 10 ** AMOUNT_DECIMALS)) * BigInt(rounds);
  const divisor = BigInt(price.rounds) * BigInt(10 ** (AMOUNT_DECIMALS - decimals));
  return Number((total + total + divisor) / (divisor + divisor));
}

/** The same as a decimal amount, for a field or a record. */
export const amountFor = (price: Price, rounds: number): number =>
  costOf(price, rounds, AMOUNT_DECIMALS) / 10 ** AMOUNT_DECIMALS;

export const moneyFor = (price: Price | null, rounds: number): Money =>
  price ? new Map([[price.currency, costOf(price, rounds)]]) : NO_MONEY;

export function sumMoney(parts: readonly Money[]): Money {
  const sum = new Map<string, number>();
  for (const part of parts)
    part.forEach((minor, currency) => sum.set(currency, (sum.get(currency) ?? 0) + minor));
  return sum;
}

export function formatMinor(
  minor: number,
  currency: string,
  decimals: number = decimalsOf(currency),
): string {
  const figure = formatOf(currency, decimals).format(minor / 10 ** decimals);
  return isCode(currency) ? figure : `${figure} ${currency}`.trim();
}

/** "$12.50 + €3.00", or null when nothing had a price. */
export const formatMoney = (money: Money): string | null =>
  [...money.keys()]
    .sort()
    .map((currency) => formatMinor(money.get(currency) ?? 0, currency))
    .join(' + ') || null;
