/** Exports the release entry for iOS and Android, and reads what each export contains. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Measurement } from '../benchmarks/measurement';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const BYTECODE_BUDGET_MB = 4.5;
const ASSET_BUDGET_MB = 1;
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
const BUNDLE_LABEL = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'Uncompiled JavaScript';

interface ReleaseBundle {
  platform: string;
  /** Such as `/src/rules/dates.ts`. */
  modulePaths: string[];
  bytecodeMb: number;
  assetMb: number;
}

/** From the export's `metadata.json`. Paths are relative to the output directory. */
interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportRelease(flags: string[]): (PlatformExport & { platform: string })[] {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  execFileSync('npx', ['expo', 'export', ...platformFlags, ...bytecodeFlags, ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { UNDERFOOT_SERVER_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readOutputJson<{
    fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
  }>('metadata.json');
  return PLATFORMS.map((platform) => ({ platform, ...fileMetadata[platform] }));
}

function getSizeMb(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1_000_000)
    .reduce((total, sizeMb) => total + sizeMb, 0);
}

/** Exports as store builds do: with source maps, which take over the bytecode's debug information. */
export function exportStoreBundles(): ReleaseBundle[] {
  return exportRelease(['--source-maps']).map(({ platform, bundle, assets }) => ({
    platform,
    modulePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
    bytecodeMb: getSizeMb([bundle]),
    assetMb: getSizeMb(assets.map((asset) => asset.path)),
  }));
}

export function listSizes(bundles: ReleaseBundle[]): Measurement[] {
  return bundles.flatMap(({ platform, bytecodeMb, assetMb }) => [
    {
      name: `${BUNDLE_LABEL} in a store build, ${platform}`,
      value: bytecodeMb,
      unit: 'MB',
      budget: BYTECODE_BUDGET_MB,
    },
    { name: `Assets, ${platform}`, value: assetMb, unit: 'MB', budget: ASSET_BUDGET_MB },
  ]);
}

/** A plain `expo export` keeps the debug information in the bytecode. */
export function measurePlainExport(): Measurement[] {
  return exportRelease([]).map(({ platform, bundle }) => ({
    name: `${BUNDLE_LABEL} with debug information, ${platform}`,
    value: getSizeMb([bundle]),
    unit: 'MB',
    budget: BYTECODE_BUDGET_MB,
  }));
}
