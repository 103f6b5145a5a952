import {
  pushRegistrationSchema,
  type PushRegistrationResponse,
} from '@parvis/contract/alerts/push';
import { alertListSchema } from '@parvis/contract/alerts/schema';
import { departmentQuerySchema } from '@parvis/contract/departments';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getActiveDepartment } from '../departments/repository';
import { requireClient, requireOwnerId } from '../http/client-identity';
import { parseInput } from '../http/errors';
import { parseJsonBody } from '../http/json-body';
import { createCachedJsonSender } from '../http/public-response';
import { deleteOwnerRegistration, saveRegistration } from './push/registrations';
import { getAlertRevision, listAlerts } from './repository';

export function createAlertRouter(context: ServerContext): Router {
  const sendCachedJson = createCachedJsonSender();
  return Router()
    .get('/alerts', async (request, response) => {
      const { departmentCode } = parseInput(departmentQuerySchema, request.query);
      // The revision in the cache key makes a write visible at once, on every instance.
      const revision = await getAlertRevision(context, departmentCode);
      await sendCachedJson(request, response, `${departmentCode}:${revision}`, async () => {
        await getActiveDepartment(context, departmentCode);
        // Parsing strips the fields that are not public.
        return alertListSchema.parse(await listAlerts(context, departmentCode));
      });
    })
    .put('/pushRegistration', parseJsonBody(), async (request, response) => {
      const client = requireClient(request);
      const registration = parseInput(pushRegistrationSchema, request.body);
      await getActiveDepartment(context, registration.departmentCode);
      const expiresAt = await saveRegistration(context, client, registration);
      response.json({
        expiresAt: expiresAt.toISOString(),
        isDeliveryAvailable: Boolean(context.environment.PUSH_GATEWAY_URL),
      } satisfies PushRegistrationResponse);
    })
    .delete('/pushRegistration', async (request, response) => {
      await deleteOwnerRegistration(context, requireOwnerId(request));
      response.json({ isRegistered: false });
    });
}
