import { MAX_PHOTO_BYTE_COUNT, RETENTION_MS } from '@parvis/contract/reports/constants';
import { HOUR_MS } from '@parvis/contract/time';
import { randomUUID } from 'node:crypto';
import { readPhoto } from '../../../functions/src/reports/photo-store';
import { getReportReference } from '../../../functions/src/reports/repository';
import { createJpeg, JPEG_BYTES } from '../../support/reports/photo';
import { createSubmission, START_TIME, startReportServer } from '../../support/reports/server';
import { createInstallationToken } from '../../support/server';

let server;

beforeEach(async () => {
  server = await startReportServer();
});

async function addReports(count) {
  for (let index = 0; index < count; index += 1) await server.addReport();
}

async function listChunks() {
  const { docs } = await server.context.firestore.collectionGroup('chunks').get();
  return docs.map((snapshot) => snapshot.data());
}

describe('submission', () => {
  it('returns a receipt', async () => {
    expect((await server.postReport().expect(201)).body).toEqual({
      serverId: expect.stringMatching(/^[0-9A-F]{16}$/),
      status: 'received',
      receivedAt: START_TIME,
    });
  });

  it('sets the deadline 24 hours after acceptance, whatever the phone’s clock says', async () => {
    await server.addReport({ createdAt: '2020-01-01T00:00:00.000Z' });
    expect((await server.getReports()).body[0].deadlineAt).toBe('2027-01-12T08:00:00.000Z');
  });

  it('accepts an address without coordinates', async () => {
    await server.addReport({ lat: null, lng: null, address: ' 12 place de Verdun ' });
    expect((await server.getReports()).body[0].address).toBe('12 place de Verdun');
  });

  it.each(['description', 'address'])('replaces a lone surrogate in the %s', async (field) => {
    await server.addReport({ [field]: 'Route du col \uD83C' });
    expect((await server.getReports()).body[0][field]).toMatch(/^Route du col \uFFFD+$/);
  });

  it.each([
    ['description', { description: '  court     ' }],
    ['description', { description: 'a'.repeat(501) }],
    ['category', { category: 'fire' }],
    ['address', { lat: null, lng: null, address: '  ' }],
    ['lat', { lng: null }],
    ['lat', { lat: 91 }],
    ['localId', { localId: '../other' }],
  ])('refuses an invalid %s (case %#)', async (field, overrides) => {
    const { body } = await server.postReport(createSubmission(overrides)).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid_request', field });
  });

  it('refuses a request without a body', async () => {
    await server.http
      .post('/reports')
      .set('X-Installation-Token', createInstallationToken())
      .expect(400);
  });

  it('refuses an inactive department', async () => {
    const { body } = await server.postReport(createSubmission({ departmentCode: '01' }));
    expect(body.error.code).toBe('inactive_department');
  });

  it('ignores a status sent by the client', async () => {
    await server.addReport({ status: 'closed', forwardedTo: 'Mairie' });
    expect(await server.listRecords()).toMatchObject([{ status: 'received', forwardedTo: null }]);
  });

  it.each(['put', 'patch', 'delete'])('has no %s route', async (method) => {
    await server.http[method](`/reports/${await server.addReport()}`).expect(404);
  });
});

describe('photo', () => {
  it('stores a photo at the size limit intact', async () => {
    const photo = createJpeg(MAX_PHOTO_BYTE_COUNT);
    await server.addReport({ photoBase64: photo.toString('base64') });
    const [{ serverId, photoParts }] = await server.listRecords();
    const storedPhoto = await readPhoto(getReportReference(server.context, serverId), photoParts);
    expect(storedPhoto.equals(photo)).toBe(true);
  });

  it('refuses a photo one byte over the limit', async () => {
    const photoBase64 = createJpeg(MAX_PHOTO_BYTE_COUNT + 1).toString('base64');
    await server.postReport(createSubmission({ photoBase64 })).expect(413);
  });

  it.each([
    ['a PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['a JPEG signature without an image', Buffer.from('ffd8ffe000044141414141414141', 'hex')],
    ['an empty file', Buffer.alloc(0)],
  ])('refuses %s', async (_name, bytes) => {
    const submission = createSubmission({ photoBase64: bytes.toString('base64') });
    expect((await server.postReport(submission)).body.error.code).toBe('invalid_photo');
  });

  it('stores no chunk of a refused report', async () => {
    await addReports(5);
    const submission = createSubmission({ photoBase64: JPEG_BYTES.toString('base64') });
    await server.postReport(submission).expect(429);
    expect(await listChunks()).toEqual([]);
  });
});

describe('idempotency', () => {
  it('returns the first receipt to a repeated request', async () => {
    const submission = createSubmission();
    const { body: receipt } = await server.postReport(submission);
    server.advanceClock(HOUR_MS);
    await server.postReport(submission).expect(200, receipt);
  });

  it('stores one record for concurrent copies', async () => {
    const submission = createSubmission();
    const responses = await Promise.all([1, 2, 3].map(() => server.postReport(submission)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await server.listRecords()).toHaveLength(1);
  });

  it('keeps one photo for concurrent copies', async () => {
    const submission = createSubmission({ photoBase64: JPEG_BYTES.toString('base64') });
    await Promise.all([1, 2].map(() => server.postReport(submission)));
    expect(await listChunks()).toHaveLength(1);
  });

  it('spends one unit of quota on a repeated request', async () => {
    const submission = createSubmission();
    await Promise.all([1, 2, 3].map(() => server.postReport(submission)));
    await addReports(3);
    await server.postReport().expect(201);
  });

  it('returns the receipt after the quota is spent', async () => {
    const submission = createSubmission();
    await server.postReport(submission);
    await addReports(4);
    await server.postReport(submission).expect(200);
  });

  it('returns the receipt after the department is deactivated', async () => {
    const submission = createSubmission();
    await server.postReport(submission);
    await server.runOperator('departments', 'deactivate', '38');
    await server.postReport(submission).expect(200);
  });
});

describe('rate limits', () => {
  it('refuses the sixth report of an hour, with Retry-After', async () => {
    await addReports(5);
    server.advanceClock(HOUR_MS / 4);
    await server.postReport().expect(429).expect('Retry-After', '2700');
  });

  it('accepts again an hour later', async () => {
    await addReports(5);
    server.advanceClock(HOUR_MS);
    await server.postReport().expect(201);
  });

  it('accepts five of eight concurrent reports', async () => {
    const responses = await Promise.all(Array.from({ length: 8 }, () => server.postReport()));
    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  });

  it('limits one address across installation tokens', async () => {
    server.context.environment.REPORTS_PER_HOUR_PER_NETWORK = '1';
    await server.addReport();
    await server.postReport(createSubmission(), createInstallationToken()).expect(429);
  });

  it('counts another address separately', async () => {
    server.context.environment.REPORTS_PER_HOUR_PER_NETWORK = '1';
    await server.addReport();
    await server.postReport().set('X-Forwarded-For', '203.0.113.7').expect(201);
  });
});

describe('ownership', () => {
  it.each(['get', 'post'])('requires a token to %s', async (method) => {
    await server.http[method]('/reports').expect(401);
  });

  it('lists nothing for another token', async () => {
    await server.addReport();
    await server.getReports({}, createInstallationToken()).expect(200, []);
  });

  it('returns nothing to another token that knows the localId', async () => {
    const localId = randomUUID();
    await server.addReport({ localId });
    await server.getReports({ localIds: localId }, createInstallationToken()).expect(200, []);
  });

  it('keeps a report when another token reuses its localId', async () => {
    const submission = createSubmission();
    const { serverId } = (await server.postReport(submission)).body;
    const otherSubmission = { ...submission, description: 'Un texte de remplacement.' };
    const { body: otherReceipt } = await server.postReport(
      otherSubmission,
      createInstallationToken(),
    );

    expect(otherReceipt.serverId).not.toBe(serverId);
    expect((await server.getReports()).body).toMatchObject([{ ...submission, serverId }]);
  });

  it('does not serve ownerId', async () => {
    await server.addReport();
    expect((await server.getReports()).body[0]).not.toHaveProperty('ownerId');
  });
});

describe('list', () => {
  it('puts the newest report first', async () => {
    const firstId = await server.addReport();
    server.advanceClock(1000);
    const secondId = await server.addReport();
    expect((await server.getReports()).body).toMatchObject([
      { serverId: secondId },
      { serverId: firstId },
    ]);
  });

  it('returns only the existing reports that localIds names', async () => {
    const localId = randomUUID();
    await server.addReport({ localId });
    await server.addReport();
    const { body } = await server.getReports({ localIds: `${localId},${randomUUID()}` });
    expect(body).toMatchObject([{ localId }]);
  });

  it('refuses more than 50 localIds', async () => {
    const localIds = Array.from({ length: 51 }, () => randomUUID()).join();
    await server.getReports({ localIds }).expect(400);
  });
});

describe('retention', () => {
  it('gives the report and every photo chunk the same expiry', async () => {
    await server.addReport({ photoBase64: createJpeg(1_000_000).toString('base64') });
    const documents = [...(await server.listRecords()), ...(await listChunks())];
    expect(documents.map(({ expiresAt }) => expiresAt.toMillis())).toEqual(
      Array(3).fill(Date.parse(START_TIME) + RETENTION_MS),
    );
  });

  it('hides an expired report that TTL has not yet deleted', async () => {
    await server.addReport();
    server.advanceClock(RETENTION_MS);
    await server.getReports().expect(200, []);
  });
});
