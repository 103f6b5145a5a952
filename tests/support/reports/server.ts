import { randomUUID } from 'node:crypto';
import { REPORT_COLLECTION } from '../../../functions/src/reports/repository';
import { createInstallationToken, startServer } from '../server';

export const START_TIME = '2027-01-11T08:00:00.000Z';

export function createSubmission(overrides = {}) {
  return {
    localId: randomUUID(),
    departmentCode: '38',
    category: 'snow',
    description: 'Une congère bloque la voie de droite.',
    lat: 45.1889,
    lng: 5.7245,
    ...overrides,
  };
}

/** A server whose clock starts at `START_TIME` and moves only with `advanceClock`. */
export async function startReportServer(settings = {}) {
  const server = await startServer(settings);
  const defaultToken = createInstallationToken();
  let now = Date.parse(START_TIME);
  server.context.getNow = () => new Date(now);

  const postReport = (submission = createSubmission(), token = defaultToken) =>
    server.http.post('/reports').set('X-Installation-Token', token).send(submission);
  return {
    ...server,
    postReport,
    getReports: (query = {}, token = defaultToken) =>
      server.http.get('/reports').query(query).set('X-Installation-Token', token),
    /** Returns the `serverId`. */
    addReport: async (overrides = {}) =>
      (await postReport(createSubmission(overrides)).expect(201)).body.serverId,
    async listRecords() {
      const { docs } = await server.context.firestore.collection(REPORT_COLLECTION).get();
      return docs.map((snapshot) => snapshot.data());
    },
    advanceClock(durationMs) {
      now += durationMs;
    },
  };
}
