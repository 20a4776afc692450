import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { packageRoot } from '../startup/packageRoot.node';
import { liteRtNetwork } from './liteRtNetwork';
import { networkLoader } from './networkLoader';

const load = createRequire(__filename);

/** The runtime is a plain script in a package of ES modules, so neither `require` nor `import` can run it. */
function importScripts(file: string): void {
  const script = new Function('require', '__dirname', `${readFileSync(file, 'utf8')}\nreturn ModuleFactory;`);
  Object.assign(globalThis, { ModuleFactory: script(load, path.dirname(file)) });
}

export const loadHoleNetworks = networkLoader(async (name, sidePx) => {
  // LiteRT.js is written for browsers. Given these two globals, it loads its runtime as a worker would.
  Object.assign(globalThis, { self: globalThis, importScripts });
  const wasmFolder = path.join(path.dirname(load.resolve('@litertjs/core/package.json')), 'wasm');
  const model = await readFile(path.join(packageRoot, `src/assets/models/${name}.tflite`));
  return liteRtNetwork(wasmFolder, new Uint8Array(model), sidePx);
});
