/** Exports the iOS and Android release bundles, and fails if one contains dev, test or server code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist/release';
const FORBIDDEN_MODULE_PATH = /^\/(dev|server|bench|__tests__)\//;

function exportBundles() {
  const args = ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  for (const platform of PLATFORMS) args.push('--platform', platform);
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.arch === 'arm64') args.push('--no-bytecode');

  execFileSync('npx', args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.plekje.example',
    },
  });
}

/** @returns {string[]} the paths in the source map of `platform`, such as `/App.jsx` */
function listBundledModules(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')))
    .flatMap((sourceMap) => sourceMap.sources);
}

function verifyBundle(platform) {
  const modulePaths = listBundledModules(platform);
  // If Metro changed its path format, FORBIDDEN_MODULE_PATH would silently match nothing.
  assert(modulePaths.includes('/App.jsx'), `The ${platform} source map does not list /App.jsx.`);

  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATH.test(modulePath));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} release bundle contains forbidden modules: ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or server/`);
}

exportBundles();
for (const platform of PLATFORMS) verifyBundle(platform);
