import {
  DELIVERY_UNCONFIRMED_CODE,
  IDEMPOTENCY_KEY_HEADER,
  sendFormsRequestSchema,
  type SendFormsRequest,
  type SendFormsResponse,
} from '@parvis/contract/forms/send-forms';
import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';
import type { Request, RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { findOwnerId, getClientNetwork } from '../../http/client-identity';
import { HttpError, parseInput } from '../../http/errors';
import { listProcedures } from '../../procedures/repository';
import { sendMail } from '../../shared/mailer';
import { createMemoryCache } from '../../shared/memory-cache';
import type { BlankFormReader } from '../repository';
import { deliverOnce, type DeliveryOutcome } from './deliveries';
import { listSendLimits } from './limits';
import { composeMessage } from './message';

const headersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.string().min(1).max(255).optional() });

function getIdempotencyKey(request: Request): string {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: request.get(IDEMPOTENCY_KEY_HEADER) };
  return parseInput(headersSchema, headers)[IDEMPOTENCY_KEY_HEADER] ?? randomUUID();
}

/** Throws a 4xx that names the field if the procedure or one of the answers is unknown. */
function requireProcedure(procedures: Procedure[], input: SendFormsRequest): Procedure {
  const procedure = procedures.find(({ id }) => id === input.procedureId);
  if (!procedure) {
    throw new HttpError(404, 'unknown_procedure', `Procedure ${input.procedureId} does not exist`, {
      field: 'procedureId',
    });
  }
  for (const [questionId, optionId] of Object.entries(input.caseAnswers)) {
    const question = procedure.questions.find(({ id }) => id === questionId);
    if (question?.options.some(({ id }) => id === optionId)) continue;
    const field = `caseAnswers.${questionId}`;
    const message = `${field}: ${optionId} is not an answer of procedure ${procedure.id}`;
    throw new HttpError(400, 'unknown_answer', message, { field });
  }
  return procedure;
}

function createDeliveryError(outcome: Exclude<DeliveryOutcome, 'sent'>): HttpError {
  switch (outcome) {
    case 'recipient_refused':
      return new HttpError(400, outcome, 'email: the mail server refused this recipient', {
        field: 'email',
      });
    case 'unavailable':
      return new HttpError(503, 'mail_unavailable', 'The e-mail was not sent; retry later');
    case 'unconfirmed':
      return new HttpError(503, DELIVERY_UNCONFIRMED_CODE, 'The e-mail may have been delivered');
  }
}

export function createSendFormsHandler(
  context: ServerContext,
  readBlankForm: BlankFormReader,
): RequestHandler {
  const readCatalogue = createMemoryCache<Procedure[]>();

  return async (request, response) => {
    const input = parseInput(sendFormsRequestSchema, request.body ?? {});
    const { email, language } = input;
    const idempotencyKey = getIdempotencyKey(request);
    const procedures = await readCatalogue('procedures', () => listProcedures(context));
    const procedure = requireProcedure(procedures, input);
    const resolved = resolveProcedure(procedure, input.caseAnswers);
    const client = { ownerId: findOwnerId(request), network: getClientNetwork(request) };

    const outcome = await deliverOnce(context, {
      // With the request in the id, a key reused for another one cannot replay a success.
      id: JSON.stringify([idempotencyKey, email, procedure.id, resolved.caseAnswers, language]),
      limits: listSendLimits(context.environment, email, client),
      async send() {
        const message = await composeMessage({ procedure, resolved, language }, readBlankForm);
        await sendMail(context.environment, { ...message, to: { name: '', address: email } });
      },
    });
    if (outcome !== 'sent') throw createDeliveryError(outcome);
    response.json({ status: outcome } satisfies SendFormsResponse);
  };
}
