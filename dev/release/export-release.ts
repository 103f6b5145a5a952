import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, EXPO_ENVIRONMENT, runCommand } from '../scripts/script';
import { PLACEHOLDER_RELEASE_ENVIRONMENT } from './release-environment';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'release');
const PLATFORMS = ['ios', 'android'];

export interface ReleaseBundle {
  platform: string;
  byteCount: number;
  /** The bundled modules, as paths from the repository root with a leading slash. */
  sources: string[];
}

function readBundle(platform: string): ReleaseBundle {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { platform, byteCount: statSync(bundlePath).size, sources };
}

/** Compiles the production entry to Hermes bytecode for both platforms. */
export async function exportRelease(): Promise<ReleaseBundle[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand(
    'expo',
    ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      env: { ...EXPO_ENVIRONMENT, ...PLACEHOLDER_RELEASE_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return PLATFORMS.map(readBundle);
}
