// Checks what can be checked of the phone app without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const NATIVE_LIBRARIES = [
  '@nozbe/watermelondb',
  '@react-native-community/netinfo',
  'react-native-maps',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];
/** WatermelonDB needs its own copy of simdjson on iOS; burnt is plain JavaScript on Android. */
const IOS_ONLY_LIBRARIES = ['@nozbe/simdjson', 'burnt'];
/** Configures the build, and has no code that the app calls. */
const BUILD_ONLY_LIBRARIES = ['expo-build-properties'];
/** Made at random each time that the project is generated. */
const XCODE_ID = /\b[\dA-F]{24}\b/g;

const appFolder = join(import.meta.dirname, '..');
const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

function run(command, ...parameters) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(command, parameters, { cwd: appFolder, env, encoding: 'utf8' });
}

/** Generates the projects afresh beside the committed ones, which keep their local build files. */
function checkProjectsMatchConfig() {
  const fresh = join(appFolder, '.expo', 'prebuild');
  rmSync(fresh, { recursive: true, force: true });
  for (const source of ['package.json', 'app.config.js', 'index.ts', 'assets']) {
    cpSync(join(appFolder, source), join(fresh, source), { recursive: true });
  }
  run('npx', 'expo', 'prebuild', fresh, '--no-install');
  const read = (folder, file) => readFileSync(join(folder, file), 'latin1').replace(XCODE_ID, '');
  const files = run('git', 'ls-files', ...PLATFORMS)
    .trim()
    .split('\n');
  const stale = files.filter((file) => read(appFolder, file) !== read(fresh, file));
  rmSync(fresh, { recursive: true });
  assert.deepEqual(stale, [], `Run "npx expo prebuild --no-install" to update ${stale.join(', ')}`);
  console.log(`The ${files.length} files of the native projects match app.config.js`);
}

function checkAutolinking(platform) {
  const ask = (question, target) =>
    JSON.parse(run('npx', 'expo-modules-autolinking', question, '--json', '--platform', target));
  const linked = [
    ...Object.keys(ask('react-native-config', platform).dependencies),
    ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map((m) => m.packageName),
  ];
  const expoModules = Object.keys(readJson(appFolder, 'package.json').dependencies).filter(
    (name) => name.startsWith('expo-') && !BUILD_ONLY_LIBRARIES.includes(name),
  );
  const needed = [
    ...NATIVE_LIBRARIES,
    ...expoModules,
    ...(platform === 'ios' ? IOS_ONLY_LIBRARIES : []),
  ];
  const missing = needed.filter((name) => !linked.includes(name));
  assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing.join(', ')}`);
  console.log(`${platform}: all ${needed.length} native libraries are linked`);
}

function checkReleaseBundles() {
  const output = mkdtempSync(join(tmpdir(), 'reliefmap-bundles-'));
  // The Hermes compiler is published for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    run('npx', 'expo', 'export', '--output-dir', output, ...bytecode);
    const { fileMetadata } = readJson(output, 'metadata.json');
    for (const platform of PLATFORMS) {
      const { bundle } = fileMetadata[platform];
      const megabytes = statSync(join(output, bundle)).size / 1e6;
      console.log(`${platform}: release bundle built, ${megabytes.toFixed(1)} MB (${bundle})`);
    }
  } finally {
    rmSync(output, { recursive: true });
  }
}

checkProjectsMatchConfig();
PLATFORMS.forEach(checkAutolinking);
checkReleaseBundles();
