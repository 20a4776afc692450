import { Environment, getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { Network } from '@/core/vision/holes/network';

/** A network on LiteRT's WebAssembly runtime, which serves both the browser and Node. */
export async function liteRtNetwork(
  wasmFolder: string,
  model: string | Uint8Array,
  sidePx: number,
): Promise<Network> {
  // The runtime has no setting for its log, but it takes Emscripten's options from this global.
  Object.assign(globalThis, { Module: { print: () => undefined, printErr: () => undefined } });
  // Nor has it one to skip its search for a GPU, which this network does not need and which warns when it fails.
  Environment.create = async () => new Environment({ webGpuDevice: null });
  await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmFolder));
  const compiled = await loadAndCompile(model, { accelerator: 'wasm' });
  const network: Network = async (rgba) => {
    const input = new Tensor(rgba as Uint8Array<ArrayBuffer>, [1, sidePx, sidePx, 4]);
    const outputs = await compiled.run(input).finally(() => input.delete());
    const answers = outputs[0]?.toTypedArray() as Float32Array;
    for (const output of outputs) output.delete();
    return answers;
  };
  // The first run compiles the kernels, which is better done before the user is waiting.
  await network(new Uint8Array(4 * sidePx ** 2));
  return network;
}
