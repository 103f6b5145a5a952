import type { Router } from 'express';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CommandContext } from '../../functions/src/cli/command-context';

export const STAND_IN_MODES = ['succeed', 'slow', 'fail'] as const;

export type StandInMode = (typeof STAND_IN_MODES)[number];

export interface Hosts {
  /** What a server that the phone connects to listens on. Other servers stay on loopback. */
  bindHost: string;
  /** The address by which the phone reaches this computer. */
  publicHost: string;
}

/** A local server that speaks the protocol of an outside service. */
export interface StandIn {
  title: string;
  /** Set from the console, or with `POST /api/modes/NAME/MODE` there. */
  mode: StandInMode;
  /** The functions' settings that point at this server. */
  settings: Record<string, string>;
  /** Mounted on the console under `/api`. A `<form method="post">` can target these routes. */
  consoleRouter?: Router;
  /** The HTML of its console panel. Escape every value. */
  renderPanel?(): string;
  stop(): Promise<void>;
}

/** What each file of `servers/` exports. */
export interface StandInModule {
  startStandIn(options: Hosts & { context: CommandContext }): Promise<StandIn>;
}

export interface HttpServer {
  port: number;
  stop(): Promise<void>;
}

/** `port` 0 picks a free one. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
