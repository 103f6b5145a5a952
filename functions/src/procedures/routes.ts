import { isResponsibleOffice } from '@parvis/contract/procedures/offices';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createDepartmentHandler } from '../departments/department-route';
import { listOffices } from '../offices/repository';
import { listProcedures } from './repository';

export function createProcedureRouter(context: ServerContext): Router {
  return Router().get(
    '/procedures',
    createDepartmentHandler(context, async ({ code }) => {
      const [procedures, offices] = await Promise.all([
        listProcedures(context),
        listOffices(context, code),
      ]);
      return procedures.map((procedure) => ({
        ...procedure,
        formCodes: [...new Set(procedure.forms.map((form) => form.code))],
        officeIds: offices
          .filter((office) => isResponsibleOffice(office, procedure))
          .map(({ id }) => id),
      }));
    }),
  );
}
