import { context, type BuildContext } from 'esbuild';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Installed on deploy. Everything else, the workspaces included, is inlined. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@expo-google-fonts/plus-jakarta-sans',
];

function readInstalledVersion(packageName: string): string {
  const manifestPath = path.join(__dirname, '../node_modules', packageName, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')).version;
}

/** Writes the deployable package to `outputDirectory`. The caller disposes of the result. */
export async function buildFunctions(outputDirectory: string): Promise<BuildContext> {
  const manifest = {
    name: 'parvis-functions',
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, readInstalledVersion(name)]),
    ),
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const buildContext = await context({
    entryPoints: [path.join(__dirname, 'src/index.ts')],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
  });
  await buildContext.rebuild();
  return buildContext;
}

if (require.main === module) {
  void buildFunctions(path.join(__dirname, 'dist')).then((buildContext) => buildContext.dispose());
}
