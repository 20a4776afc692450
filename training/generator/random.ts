import type { Point } from '@/types/geometry.types';

export const TURN = 2 * Math.PI;

/** Seeded draws, so that one seed always gives one picture. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1);
  }

  /** A Weyl sequence through MurmurHash3's finaliser, from 0 up to 1. */
  unit(): number {
    let bits = (this.state = (this.state + 0x6d2b79f5) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.unit();
  }

  /** Even over ratios, for sizes. */
  scale(low: number, high: number): number {
    return low * (high / low) ** this.unit();
  }

  /** Both ends are included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  normal(deviation: number = 1): number {
    return deviation * Math.sqrt(-2 * Math.log(1 - this.unit())) * Math.cos(this.angle());
  }

  angle(): number {
    return TURN * this.unit();
  }

  chance(probability: number): boolean {
    return this.unit() < probability;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.whole(0, choices.length - 1)] as T;
  }

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let left = this.unit() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return (choices.find(([weight]) => (left -= weight) < 0) ?? this.pick(choices))[1];
  }

  /** A point of the square that reaches this far from the origin. */
  point(reach: number): Point {
    return { x: this.between(-reach, reach), y: this.between(-reach, reach) };
  }

  times(low: number, high: number, action: (index: number) => void): void {
    for (let index = 0, count = this.whole(low, high); index < count; index++) action(index);
  }
}
