// Exports the iOS and Android release bundles, then checks their size and their sources.
import {spawnSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {formatMegabytes, listViolations, type ReleaseBundle} from 'scripts/releaseRules';

const OUTPUT_DIRECTORY = 'dist/release-check';
const PLATFORMS = ['ios', 'android'] as const;
// The bundles are never run, so the check needs no real settings.
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example',
  GOOGLE_MAPS_IOS_API_KEY: 'example',
};

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, {bundle: string}>;
}

function exportBundles(): void {
  const options = ['--clear', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  const {status} = spawnSync(
    'node_modules/.bin/expo',
    ['export', ...options, ...process.argv.slice(2)],
    {stdio: 'inherit', env: {...process.env, ...EXAMPLE_SETTINGS, NODE_ENV: 'production'}},
  );
  if (status !== 0) {
    process.exit(1);
  }
}

function readOutputJson(path: string): unknown {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function readBundle(platform: Platform): ReleaseBundle {
  const {bundle} = (readOutputJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  const {sources} = readOutputJson(`${bundle}.map`) as {sources: string[]};
  return {sizeBytes: statSync(join(OUTPUT_DIRECTORY, bundle)).size, sourcePaths: sources};
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(`${platform}: ${formatMegabytes(bundle.sizeBytes)} of bytecode`);
  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
