import express from 'express';
import path from 'node:path';
import { LOOPBACK_HOST } from '../ports';
import { BUILD_DIRECTORY, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runCommand } from '../scripts/script';
import { startHttpServer } from '../stand-ins/stand-in';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Writes the minified web export of an Expo project, by default the dev entry. */
export function exportPreview(project = 'dev', outputDirectory = PREVIEW_DIRECTORY): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  return runCommand('expo', args, {
    cwd: path.resolve(ROOT_DIRECTORY, project),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves an export; every unknown path is a deep link into the app. */
export async function servePreview(directory = PREVIEW_DIRECTORY): Promise<PreviewServer> {
  const app = express()
    .use(express.static(directory, { dotfiles: 'allow', index: false, maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  const { port, stop } = await startHttpServer(app, 0, LOOPBACK_HOST);
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop };
}
