/** The least of 1, 2 or 5 times a power of ten that covers a length in so many steps. */
export function roundStep(length: number, steps: number): number {
  const least = Math.max(length / steps, 0.01);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((multiple) => multiple * power >= least) ?? 10);
}

/** Round values from 0 to the first one that is not under `highest`. */
export function ticksTo(highest: number, steps: number): number[] {
  const step = roundStep(highest, steps);
  const count = Math.max(1, Math.ceil(highest / step));
  return Array.from({ length: count + 1 }, (_, index) => Number((index * step).toPrecision(6)));
}
