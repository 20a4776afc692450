import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies, name } from '../package.json';
import { expo } from './expo';
import { finishWeb } from './finishWeb';

const WEB_STAMP = 'dist/web.stamp';
const WEB_SETTINGS = [
  'index.web.ts',
  'app.json',
  'metro.config.js',
  'package.json',
  'scripts/build.ts',
  'scripts/finishWeb.ts',
];
const NOT_WEB = /^src.(cli|server)|\.(test|node)\.ts$/;

function webFingerprint(): string {
  const sources = readdirSync('src', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => !NOT_WEB.test(path));
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const path of [...WEB_SETTINGS, ...sources.sort()]) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

async function buildWeb(): Promise<void> {
  const fingerprint = webFingerprint();
  if (existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === fingerprint) return;
  writeFileSync(WEB_STAMP, '');
  cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
  cpSync('node_modules/@litertjs/core/wasm', 'public/litert', { recursive: true });
  expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  await finishWeb('dist/web');
  writeFileSync(WEB_STAMP, fingerprint);
}

buildSync({
  entryPoints: ['src/cli/main.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  resolveExtensions: ['.node.ts', '.ts', '.js', '.json'],
  external: [...Object.keys(dependencies), `${name}/package.json`],
  logLevel: 'warning',
});
void buildWeb();
