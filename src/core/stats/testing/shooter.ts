import { createHash } from 'node:crypto';
import type { Point } from '@/types/geometry.types';

/** Seeded chance, and groups of shots drawn with it. */
export function seededShooter(seed: number) {
  let state = createHash('md5').update(String(seed)).digest().readUInt32LE();
  const uniform = (): number => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return (((mixed ^ (mixed >>> 16)) >>> 0) + 0.5) / 2 ** 32;
  };
  /** Circular normal shots. A share of them can be wild, at three times the σ. */
  const group = (shots: number, sigma: number, wildShare = 0): Point[] =>
    Array.from({ length: shots }, () => {
      const radius = sigma * (uniform() < wildShare ? 3 : 1) * Math.sqrt(-2 * Math.log(uniform()));
      const angle = 2 * Math.PI * uniform();
      return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    });
  /** The same, as `makeTarget` takes them. */
  const inches = (shots: number, sigma: number, [right, up] = [0, 0]): number[][] =>
    group(shots, sigma).map(({ x, y }) => [x + right, y + up]);
  const pick = <Item>(items: readonly Item[]): Item => items[Math.floor(uniform() * items.length)]!;
  return { uniform, group, inches, pick };
}
