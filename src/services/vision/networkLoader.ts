import { INSPECTOR, SCOUT, type HoleNetworks, type Network } from '@/core/vision/holes/network';
import { createQueue } from '@/utils/queue';

type Load = (name: keyof HoleNetworks, sidePx: number) => Promise<Network>;

/** Loads once, tries again after a failure, and queues runs, because the runtimes reuse their buffers. */
export function networkLoader(load: Load): () => Promise<HoleNetworks> {
  let loading: Promise<HoleNetworks> | undefined;

  const loadQueued: Load = async (name, sidePx) => {
    const network = await load(name, sidePx);
    const inTurn = createQueue();
    return async (rgba) => {
      // The phone's runtime would silently answer for the previous picture.
      if (rgba.length !== 4 * sidePx ** 2) throw new Error(`The ${name} takes a ${sidePx} px square`);
      return inTurn(() => network(rgba));
    };
  };
  const loadBoth = async (): Promise<HoleNetworks> => ({
    scout: await loadQueued('scout', SCOUT.sidePx),
    inspector: await loadQueued('inspector', INSPECTOR.sidePx),
  });

  return () =>
    (loading ??= loadBoth().catch((cause: unknown) => {
      loading = undefined;
      throw new Error('The hole finder could not be loaded', { cause });
    }));
}
