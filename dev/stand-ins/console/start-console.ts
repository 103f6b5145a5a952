import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../../ports';
import { STAND_IN_MODES, startHttpServer, type StandIn } from '../stand-in';
import { renderConsolePage } from './console-page';

/** Returns the function that stops the console. */
export async function startConsole(
  standIns: Map<string, StandIn>,
  settings: Record<string, string>,
): Promise<() => Promise<void>> {
  const app = express();
  app.get('/', (_request, response) => response.send(renderConsolePage(standIns)));
  app.get('/api/settings', (_request, response) => response.json(settings));
  app.post('/api/modes/:name/:mode', (request, response) => {
    const standIn = standIns.get(request.params.name);
    const mode = STAND_IN_MODES.find((candidate) => candidate === request.params.mode);
    if (!standIn || !mode) return response.status(404).send('Unknown stand-in name or mode');
    standIn.mode = mode;
    return response.redirect(303, '/');
  });
  for (const { consoleRouter } of standIns.values()) {
    if (consoleRouter) app.use('/api', consoleRouter);
  }
  return (await startHttpServer(app, PORTS.console, LOOPBACK_HOST)).stop;
}
