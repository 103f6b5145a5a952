import { departmentQuerySchema } from '@parvis/contract/departments';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { createCachedJsonSender } from '../http/public-response';
import { getActiveDepartment, type DepartmentRecord } from './repository';

/** A cached public GET of what `load` returns for the active department `?departmentCode=`. */
export function createDepartmentHandler(
  context: ServerContext,
  load: (department: DepartmentRecord) => Promise<unknown>,
): RequestHandler {
  const sendCachedJson = createCachedJsonSender();
  return (request, response) => {
    const { departmentCode } = parseInput(departmentQuerySchema, request.query);
    return sendCachedJson(request, response, departmentCode, async () =>
      load(await getActiveDepartment(context, departmentCode)),
    );
  };
}
