/** Exports the Android and iOS bundles and generates both native projects, and checks what they hold. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const OUTPUT = 'dist/phones';
const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'];

function checkBundles(): void {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', OUTPUT, ...bytecode]);
  for (const platform of ['android', 'ios']) {
    const folder = join(OUTPUT, '_expo/static/js', platform);
    const bundle = Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
    assert(
      bundle.length > 0 && !bundle.includes('THREE_CJS_DEPRECATED'),
      `${platform} has the build of three that crashes on phones`,
    );
  }
}

/** Prebuild rewrites package.json, so it runs on a copy. */
function checkNativeProjects(copy: string): void {
  for (const path of ['app.config.ts', 'package.json', 'assets/icons'])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  expo(['prebuild', '--no-install'], copy);

  const manifest = readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g),
  ].map(([, name]) => name);
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
  const plist = readFileSync(join(copy, 'ios/HinduPanchang/Info.plist'), 'utf8');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), ['NSLocationWhenInUseUsageDescription']);
}

checkBundles();
const copy = mkdtempSync(join(tmpdir(), 'panchang-prebuild-'));
try {
  checkNativeProjects(copy);
} finally {
  rmSync(copy, { recursive: true });
}
console.log(
  'The Android and iOS bundles export, and the native projects ask only for the permissions in use.',
);
