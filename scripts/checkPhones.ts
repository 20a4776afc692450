import { deepStrictEqual, ok } from 'node:assert';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const PROJECT_FILES = [
  'app.json',
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'scripts',
  'src/assets',
];
const ANDROID_PERMISSIONS = ['INTERNET', 'VIBRATE', 'CAMERA'];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const found = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name]) => name ?? '').sort();

/** Makes the iOS and Android bundles, which catch imports that only the web accepts. */
function checkBundles(folder: string): void {
  // Expo has no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { assets: { ext: string }[] }>;
  };
  for (const platform of ['ios', 'android']) {
    ok(
      fileMetadata[platform]?.assets.filter(({ ext }) => ext === 'tflite').length ===
        readdirSync('src/assets/models').filter((file) => file.endsWith('.tflite')).length,
      `The ${platform} bundle lacks a network of the hole finder`,
    );
  }
}

/** Writes the native projects' text in a copy, where it cannot touch a developer's own, and reads what they ask for. */
function checkPermissions(copy: string): void {
  for (const file of PROJECT_FILES) cpSync(file, join(copy, file), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], copy);
  const read = (ending: string): string => {
    const paths = ['android', 'ios'].flatMap((platform) =>
      readdirSync(join(copy, platform), { recursive: true, encoding: 'utf8' }).map((path) =>
        join(copy, platform, path),
      ),
    );
    return paths
      .filter((path) => path.endsWith(ending))
      .map((path) => readFileSync(path, 'utf8'))
      .join('');
  };
  const asked = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
  deepStrictEqual(found(read(join('main', 'AndroidManifest.xml')), asked), [...ANDROID_PERMISSIONS].sort());
  deepStrictEqual(found(read('Info.plist'), /<key>(\w+UsageDescription)</g), IOS_PERMISSIONS);
  deepStrictEqual(found(read('.entitlements'), /<key>(.+)</g), []);
}

const scratch = mkdtempSync(join(tmpdir(), 'target-analysis-phones-'));
try {
  checkPermissions(scratch);
  checkBundles('dist/phones');
  console.log('Both phone bundles build, and ask only for the permissions that they need.');
} finally {
  rmSync(scratch, { recursive: true });
}
