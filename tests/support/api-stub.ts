import express from 'express';
import { LOOPBACK_HOST } from '../../dev/ports';
import { startHttpServer } from '../../dev/stand-ins/stand-in';

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

/**
 * An HTTP server for screen tests. `routes` maps `'GET /offices'` to a JSON value or an Express
 * handler, and can be changed during a test. Every other request gets a 503.
 */
export async function startApiStub(routes = {}) {
  const requests = [];
  const app = express()
    .use(express.json({ limit: '10mb' }))
    .use((request, response) => {
      const { method, path, query, headers, body } = request;
      const route = `${method} ${path}`;
      requests.push({ route, query, headers, body });
      if (typeof routes[route] === 'function') return routes[route](request, response);
      if (route in routes) return response.json(routes[route]);
      return response.status(503).json({ error: { code: 'unavailable', message: 'No stub' } });
    });
  const server = await startHttpServer(app, 0, LOOPBACK_HOST);
  servers.push(server);
  return {
    url: `http://${LOOPBACK_HOST}:${server.port}`,
    routes,
    listRequests: (route?) => requests.filter((request) => !route || request.route === route),
    stop: server.stop,
  };
}
