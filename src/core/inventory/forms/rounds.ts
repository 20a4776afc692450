import type { NumberRule } from '@/core/input/typedNumber';

export const ANY_ROUNDS: NumberRule = { min: 0, max: 1_000_000, whole: true };
export const SOME_ROUNDS: NumberRule = { ...ANY_ROUNDS, min: 1 };
