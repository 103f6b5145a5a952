import { MINUTE_MS } from '@parvis/contract/time';
import { ApiError } from '../../../src/services/api/api-error';
import { computeBackoffMs } from '../../../src/services/reports/report-sender';
import { syncStatuses } from '../../../src/services/reports/sync-statuses';
import { deleteReport, enqueueReport, findReport } from '../../../src/storage/reports/reports';
import { createNewReport, createReceipt } from '../../support/reports/fixtures';
import { launchSender } from '../../support/reports/sender';
import { createTemporaryDirectory } from '../../support/temporary-directory';

let app;
let directory;
let requestJson;

const createHttpError = (details) => new ApiError('http', 'Stubbed failure', details);
const getReport = (localId) => findReport(app.database, localId);

async function launchTrackedSender(options = {}) {
  await app?.kill();
  app = await launchSender(directory, () => ({ requestJson }), options);
}

async function addReport(overrides = {}) {
  const report = createNewReport(overrides);
  await enqueueReport(app.database, report);
  jest.advanceTimersByTime(1);
  return report.localId;
}

beforeEach(async () => {
  jest.useFakeTimers();
  directory = createTemporaryDirectory();
  requestJson = jest.fn(async () => createReceipt());
  await launchTrackedSender();
});

afterEach(async () => {
  await app.kill();
  jest.useRealTimers();
});

it('sets the deadline 24 hours after the server’s acceptance time', async () => {
  requestJson.mockResolvedValue(createReceipt('2027-03-27T12:00:00.000Z'));
  const localId = await addReport();
  await app.sendQueue();
  expect((await getReport(localId)).deadlineAt).toBe('2027-03-28T12:00:00.000Z');
});

it('sends a report once when triggers coincide', async () => {
  await addReport();
  await Promise.all([app.sendQueue(), app.sendQueue(), app.sendQueue()]);
  expect(requestJson).toHaveBeenCalledTimes(1);
});

it('makes no request while offline', async () => {
  await launchTrackedSender({ isOnline: () => false });
  await addReport();
  await app.sendQueue();
  expect(requestJson).not.toHaveBeenCalled();
});

it.each([
  ['a timeout', new ApiError('timeout', 'Stubbed failure')],
  ['a 503', createHttpError({ status: 503 })],
  ['a proxy’s 400', createHttpError({ status: 400 })],
  ['a 429 without Retry-After', createHttpError({ status: 429, code: 'rate_limited' })],
  ['a captive portal’s page', new ApiError('invalid_response', 'Stubbed failure')],
])('retries by itself after %s', async (_name, error) => {
  requestJson.mockRejectedValueOnce(error);
  const localId = await addReport();
  await app.sendQueue();
  await jest.advanceTimersByTimeAsync(2000);
  expect((await getReport(localId)).status).toBe('sent');
});

it('backs off while the server keeps failing', async () => {
  requestJson.mockRejectedValue(createHttpError({ status: 503 }));
  await addReport();
  await app.sendQueue();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect([5, 6]).toContain(requestJson.mock.calls.length);
});

it('caps the back-off at five minutes', () => {
  expect(computeBackoffMs(2000, 1)).toBe(5 * MINUTE_MS);
});

it.each([
  ['refused', createHttpError({ status: 400, code: 'invalid_photo' })],
  ['failing', createHttpError({ status: 500 })],
])('sends the report that follows a %s one', async (_name, error) => {
  requestJson.mockRejectedValueOnce(error);
  await addReport();
  const secondId = await addReport();
  await app.sendQueue();
  expect((await getReport(secondId)).status).toBe('sent');
});

it('does not retry a refused report', async () => {
  requestJson.mockRejectedValue(createHttpError({ status: 404, code: 'inactive_department' }));
  await addReport();
  await app.sendQueue();
  await app.sendQueue();
  expect(requestJson).toHaveBeenCalledTimes(1);
});

it('sends a report whose photo file is gone', async () => {
  const localId = await addReport({ photoPath: 'reports/missing.jpg' });
  await app.sendQueue();
  expect((await getReport(localId)).status).toBe('sent');
});

it('skips a report that was deleted during an earlier upload', async () => {
  await addReport();
  const secondId = await addReport();
  requestJson.mockImplementationOnce(async () => {
    await deleteReport(app.database, secondId);
    return createReceipt();
  });
  await app.sendQueue();
  expect(requestJson).toHaveBeenCalledTimes(1);
});

it('leaves no timer once the session is closed', async () => {
  requestJson.mockRejectedValue(createHttpError({ status: 503 }));
  await addReport();
  await app.sendQueue();
  await app.kill();
  expect(jest.getTimerCount()).toBe(0);
});

describe('after a Retry-After of ten minutes', () => {
  beforeEach(async () => {
    requestJson.mockRejectedValueOnce(createHttpError({ status: 429, retryAfterSeconds: 600 }));
    await addReport();
    await app.sendQueue();
    requestJson.mockClear();
  });

  it('also postpones a newer report', async () => {
    await addReport();
    await app.sendQueue();
    expect(requestJson).not.toHaveBeenCalled();
  });

  it('still waits after a restart', async () => {
    await launchTrackedSender();
    await app.sendQueue();
    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);
    expect(requestJson).not.toHaveBeenCalled();
  });

  it('sends when the delay ends', async () => {
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(requestJson).toHaveBeenCalledTimes(1);
  });

  it('does not stall if the clock is set back a year', async () => {
    jest.setSystemTime(Date.now() - 365 * 24 * 60 * MINUTE_MS);
    await app.sendQueue();
    expect(requestJson).toHaveBeenCalledTimes(1);
  });
});

describe('status sync', () => {
  async function syncStatus(localId, status) {
    const nullFields = {
      forwardedAt: null,
      forwardedTo: null,
      resolvedAt: null,
      resolutionNote: null,
    };
    requestJson.mockResolvedValueOnce([{ ...nullFields, localId, status }]);
    await syncStatuses(app, new Date());
  }

  it('never moves a status backwards', async () => {
    const localId = await addReport();
    await app.sendQueue();
    await syncStatus(localId, 'forwarded');
    await syncStatus(localId, 'received');
    expect((await getReport(localId)).status).toBe('forwarded');
  });

  it('stops polling a closed report', async () => {
    const localId = await addReport();
    await app.sendQueue();
    await syncStatus(localId, 'closed');
    requestJson.mockClear();
    await syncStatuses(app, new Date());
    expect(requestJson).not.toHaveBeenCalled();
  });

  it('polls 51 open reports in two requests', async () => {
    for (let index = 0; index < 51; index += 1) await addReport();
    await app.sendQueue();
    requestJson.mockClear().mockResolvedValue([]);
    await syncStatuses(app, new Date());
    expect(requestJson).toHaveBeenCalledTimes(2);
  });
});
