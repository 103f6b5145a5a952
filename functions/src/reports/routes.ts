import { MAX_LISTED_REPORT_COUNT, MAX_PHOTO_BYTE_COUNT } from '@parvis/contract/reports/constants';
import { localIdSchema, reportSubmissionSchema } from '@parvis/contract/reports/schema';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { requireClient, requireOwnerId } from '../http/client-identity';
import { parseInput } from '../http/errors';
import { parseJsonBody } from '../http/json-body';
import { acceptReport } from './accept-report';
import { listLatestOwnedReports, listOwnedReports, type ReportRecord } from './repository';

const MAX_TEXT_BYTE_COUNT = 16_384;
const MAX_BODY_BYTE_COUNT = Math.ceil(MAX_PHOTO_BYTE_COUNT / 3) * 4 + MAX_TEXT_BYTE_COUNT;

const listQuerySchema = z.object({
  localIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(localIdSchema).max(MAX_LISTED_REPORT_COUNT))
    .optional(),
});

function createReportBody(report: ReportRecord): object {
  const { ownerId, photoParts, mailDueAt, mailSentAt, expiresAt, ...publicFields } = report;
  return { ...publicFields, hasPhoto: photoParts.length > 0 };
}

export function createReportRouter(context: ServerContext): Router {
  return Router()
    .post('/reports', parseJsonBody(MAX_BODY_BYTE_COUNT), async (request, response) => {
      const client = requireClient(request);
      const submission = parseInput(reportSubmissionSchema, request.body);
      const { receipt, isNew } = await acceptReport(context, client, submission);
      response.status(isNew ? 201 : 200).json(receipt);
    })
    .get('/reports', async (request, response) => {
      const ownerId = requireOwnerId(request);
      const { localIds } = parseInput(listQuerySchema, request.query);
      const reports = localIds
        ? await listOwnedReports(context, ownerId, localIds)
        : await listLatestOwnedReports(context, ownerId);
      response.json(reports.map(createReportBody));
    });
}
