import type { HoleSearch } from '@/types/vision.types';

const FRAME_MS = 30;
/** The share of the progress bar at which each stage of a search starts and ends. */
const STAGES = {
  sweep: [0, 0.45],
  firstLooks: [0.45, 0.7],
  resizedSweep: [0.7, 0.8],
  resizedLooks: [0.8, 0.85],
  secondLooks: [0.85, 1],
} as const;

export type Stage = keyof typeof STAGES;

type InStage = <Item, Result>(
  stage: Stage,
  items: Item[],
  work: (item: Item) => Promise<Result>,
) => Promise<Result[]>;

/** Works through the items of each stage in turn, letting the screen show the progress now and then. */
export function pacedBy(onProgress: HoleSearch['onProgress']): InStage {
  let shownAt = Date.now();
  return async (stage, items, work) => {
    const [from, to] = STAGES[stage];
    const results = [];
    for (const item of items) {
      results.push(await work(item));
      if (Date.now() - shownAt < FRAME_MS) continue;
      onProgress?.(from + ((to - from) * results.length) / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      shownAt = Date.now();
    }
    return results;
  };
}
