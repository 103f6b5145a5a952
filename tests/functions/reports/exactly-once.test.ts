import { HOUR_MS } from '@parvis/contract/time';
import fc from 'fast-check';
import { computeSha256 } from '../../../functions/src/shared/hash';
import { createApiClient } from '../../../src/services/api/api-client';
import { ApiError } from '../../../src/services/api/api-error';
import {
  countUnsentReports,
  enqueueReport,
  listLatestReports,
} from '../../../src/storage/reports/reports';
import { createNewReport } from '../../support/reports/fixtures';
import { JPEG_BYTES } from '../../support/reports/photo';
import { launchSender } from '../../support/reports/sender';
import { startReportServer } from '../../support/reports/server';
import { createInstallationToken } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const SEED = 20270111;
const PHOTO_PATH = 'reports/photo.jpg';
/** Above the hourly quota, so that the server's own 429 occurs too. */
const MAX_REPORT_COUNT = 7;

const rejectWithApiError = (kind, details?) =>
  Promise.reject(new ApiError(kind, 'Injected fault', details));

/** Each takes the real request, and the function that kills the app. */
const FAULTS = {
  none: (send) => send(),
  timeoutBeforeDelivery: () => rejectWithApiError('timeout'),
  unavailable: () => rejectWithApiError('http', { status: 503 }),
  rateLimited: () => rejectWithApiError('http', { status: 429, retryAfterSeconds: 120 }),
  lostResponse: (send) => send().then(() => rejectWithApiError('timeout')),
  gatewayErrorAfterDelivery: (send) =>
    send().then(() => rejectWithApiError('http', { status: 502 })),
  duplicatedRequest: async (send) => (await Promise.all([send(), send()]))[0],
  killBeforeDelivery: (_send, kill) => kill().then(() => rejectWithApiError('aborted')),
  killAfterDelivery: (send, kill) => send().finally(kill),
};

/** Launches the app again and again until its queue is empty, and returns its reports. */
async function deliverReports(server, token, photoFlags, faultNames) {
  const directory = createTemporaryDirectory();
  const remainingFaults = [...faultNames];
  let app;

  function createFaultyApi(signal) {
    const getInstallationToken = async () => token;
    const api = createApiClient({ apiUrl: server.url, getInstallationToken, signal });
    return {
      requestJson: (...parameters) =>
        FAULTS[remainingFaults.shift() ?? 'none'](() => api.requestJson(...parameters), app.kill),
    };
  }
  const launchFaultySender = () =>
    launchSender(directory, createFaultyApi, { getNow: () => server.context.getNow().getTime() });

  app = await launchFaultySender();
  await app.services.documentFiles.write(PHOTO_PATH, JPEG_BYTES);
  for (const hasPhoto of photoFlags) {
    await enqueueReport(app.database, createNewReport({ photoPath: hasPhoto ? PHOTO_PATH : null }));
  }
  while ((await countUnsentReports(app.database)) > 0) {
    await app.sendQueue();
    server.advanceClock(HOUR_MS / 4);
    if (app.signal.aborted) app = await launchFaultySender();
  }
  const reports = await listLatestReports(app.database, MAX_REPORT_COUNT);
  await app.kill();
  return reports;
}

it('stores each report exactly once, whatever faults and restarts occur', async () => {
  const server = await startReportServer();
  const property = fc.asyncProperty(
    fc.array(fc.boolean(), { minLength: 1, maxLength: MAX_REPORT_COUNT }),
    fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 12 }),
    async (photoFlags, faultNames) => {
      const token = createInstallationToken();
      const reports = await deliverReports(server, token, photoFlags, faultNames);

      const records = (await server.listRecords()).filter(
        ({ ownerId }) => ownerId === computeSha256(token),
      );
      expect(records).toHaveLength(photoFlags.length);
      expect(
        records
          .map((record) => [record.localId, record.serverId, record.photoParts.length > 0])
          .sort(),
      ).toEqual(
        reports
          .map((report) => [report.localId, report.serverId, report.photoPath !== null])
          .sort(),
      );
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 25 });
}, 180_000);
