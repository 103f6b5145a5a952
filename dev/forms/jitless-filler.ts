import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PDF_FONT_FILE } from './pdf-font';

/** Writes `CODE-filled.pdf` and `CODE-answers.pdf`, and returns the milliseconds of the fill. */
type JitlessFiller = (blankDirectory: string, code: string) => number;

/** Bundles the filler, which then runs in a new `node --jitless` process for each form. */
export function createJitlessFiller(outputDirectory: string): JitlessFiller {
  const outfile = path.join(outputDirectory, 'fill-like-hermes.cjs');
  const entryPoints = [path.join(__dirname, 'fill-like-hermes.ts')];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', logLevel: 'error' });
  return (blankDirectory, code) => {
    const parameters = [PDF_FONT_FILE, blankDirectory, outputDirectory, code];
    const options = { encoding: 'utf8', stdio: 'pipe' } as const;
    return Number(execFileSync(process.execPath, ['--jitless', outfile, ...parameters], options));
  };
}
