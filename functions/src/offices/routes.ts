import type { Office } from '@parvis/contract/offices/schema';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createDepartmentHandler } from '../departments/department-route';
import { listClosedDates } from './closed-dates';
import { listOffices } from './repository';

export function createOfficeRouter(context: ServerContext): Router {
  return Router().get(
    '/offices',
    createDepartmentHandler(context, async ({ code }): Promise<Office[]> => {
      const [offices, closedDates] = await Promise.all([
        listOffices(context, code),
        listClosedDates(code, context.getNow()),
      ]);
      return offices.map((office) => ({ ...office, closedDates }));
    }),
  );
}
