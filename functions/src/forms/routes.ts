import { formCodeSchema } from '@parvis/contract/procedures/schema';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError, parseInput } from '../http/errors';
import { parseJsonBody } from '../http/json-body';
import { createSendFormsHandler } from './email/send-forms-route';
import { createBlankFormReader } from './repository';
import { getFormFilename } from './sources';

const formParametersSchema = z.object({ code: formCodeSchema });

export function createFormRouter(context: ServerContext): Router {
  const readBlankForm = createBlankFormReader(context);
  const router = Router();

  router.post('/sendForms', parseJsonBody(), createSendFormsHandler(context, readBlankForm));

  router.get('/forms/:code', async (request, response) => {
    const { code } = parseInput(formParametersSchema, request.params);
    const form = await readBlankForm(code);
    if (!form) {
      throw new HttpError(404, 'form_not_found', `Form ${code} is not stored`, { field: 'code' });
    }
    response.attachment(getFormFilename(form)).set({
      ETag: `"${form.version}-${form.sha256}"`,
      'Cache-Control': 'public, no-cache',
      'X-Form-Version': form.version,
      'X-Form-Sha256': form.sha256,
      'Access-Control-Expose-Headers': 'ETag, X-Form-Version, X-Form-Sha256',
    });
    response.send(form.bytes);
  });

  return router;
}
