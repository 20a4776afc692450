import { TILE_PX, type HoleNetwork } from '@/core/vision/holes/network';

/** Loads once, tries again after a failure, and queues runs, because the runtimes reuse their buffers. */
export function networkLoader(load: () => Promise<HoleNetwork>): () => Promise<HoleNetwork> {
  let loading: Promise<HoleNetwork> | undefined;

  async function loadQueued(): Promise<HoleNetwork> {
    const network = await load();
    let last: Promise<unknown> = Promise.resolve();
    return {
      run(rgba) {
        // The phone's runtime would silently answer for the previous tile.
        if (rgba.length !== 4 * TILE_PX ** 2)
          return Promise.reject(new Error(`A tile is ${TILE_PX} px square`));
        const answers = last.then(() => network.run(rgba));
        last = answers.catch(() => undefined);
        return answers;
      },
    };
  }

  return () =>
    (loading ??= loadQueued().catch((cause: unknown) => {
      loading = undefined;
      throw new Error('The hole finder could not be loaded.', { cause });
    }));
}
