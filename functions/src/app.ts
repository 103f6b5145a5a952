import express, { type Express } from 'express';
import { createAlertRouter } from './alerts/routes';
import type { ServerContext } from './context';
import { createDepartmentRouter } from './departments/routes';
import { createEmergencyRouter } from './emergency/routes';
import { createFormRouter } from './forms/routes';
import { handleError, HttpError } from './http/errors';
import { createLicenceRouter } from './licence/routes';
import { createNewsRouter } from './news/routes';
import { createOfficeRouter } from './offices/routes';
import { createProcedureRouter } from './procedures/routes';
import { createReportRouter } from './reports/routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.use((_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    next();
  });
  app.use(
    createDepartmentRouter(context),
    createProcedureRouter(context),
    createOfficeRouter(context),
    createEmergencyRouter(context),
    createFormRouter(context),
    createNewsRouter(context),
    createAlertRouter(context),
    createReportRouter(context),
    createLicenceRouter(context),
  );
  app.use((request) => {
    throw new HttpError(404, 'not_found', `No route matches this ${request.method} request`);
  });
  app.use(handleError);
  return app;
}
