import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(js|wasm|ttf|html)$/;
/** Higher settings take many times as long for a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Adds the service worker that lets the app open with no signal, and a compressed twin of each large file. */
export async function finishWeb(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which Expo exports under assets/node_modules.
    globIgnores: ['metadata.json', 'litert/*_{jspi,threaded}_*'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // A hashed file can be taken from the browser's cache rather than fetched a second time.
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    COMPRESSIBLE.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      writeFileSync(`${path}.br`, await promisify(brotliCompress)(readFileSync(path), BROTLI));
    }),
  );
}
