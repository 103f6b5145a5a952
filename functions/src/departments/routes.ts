import { departmentListSchema } from '@parvis/contract/departments';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createCachedJsonSender } from '../http/public-response';
import { listDepartments } from './repository';

export function createDepartmentRouter(context: ServerContext): Router {
  const sendCachedJson = createCachedJsonSender();
  return Router().get('/departments', (request, response) =>
    // Parsing strips the fields that are not public.
    sendCachedJson(request, response, 'departments', async () =>
      departmentListSchema.parse(await listDepartments(context)),
    ),
  );
}
