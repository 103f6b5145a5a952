import path from 'node:path';

/** A path under the directory passed to `npm run test:reference`. */
export function getReferencePath(...segments: string[]) {
  return path.join(process.env.REFERENCE_DIRECTORY, ...segments);
}
