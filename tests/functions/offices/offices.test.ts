import { officeListSchema } from '@parvis/contract/offices/schema';
import express from 'express';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { loadSampleData } from '../../../dev/sample-data/offices';
import { startHttpServer } from '../../../dev/stand-ins/stand-in';
import { listOffices } from '../../../functions/src/offices/repository';
import { buildDirectoryRecord } from '../../support/offices';
import { startServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const directoryServers = [];

afterEach(() => Promise.all(directoryServers.splice(0).map((server) => server.stop())));

function writeSourceFile(content) {
  const filePath = path.join(createTemporaryDirectory(), 'records.json');
  writeFileSync(filePath, content);
  return filePath;
}

function runImport(server, source, ...options) {
  return server.runOperator('offices', 'import', '--department', '38', source, ...options);
}

function importRecords(server, results, ...options) {
  const filePath = writeSourceFile(JSON.stringify({ total_count: results.length, results }));
  return runImport(server, filePath, ...options);
}

async function startServerWithOffice() {
  const server = await startServer();
  await importRecords(server, [buildDirectoryRecord()]);
  return server;
}

const listIsereOffices = (server) => listOffices(server.context, '38');
const getFirstOffice = async (server) => (await listIsereOffices(server))[0];
const updateOffice = (server, ...options) =>
  server.runOperator('offices', 'update', 'voiron', ...options);

/** Serves `recordCount` records in pages, and lets `answerLastPage` replace the third page. */
async function startDirectoryApi(recordCount, answerLastPage?) {
  const records = Array.from({ length: recordCount }, (_, index) =>
    buildDirectoryRecord({ id: `office-${index}` }),
  );
  const queries = [];
  const app = express().get('/records', ({ query }, response) => {
    queries.push(query);
    const offset = Number(query.offset);
    if (answerLastPage && offset === 200) return answerLastPage(response);
    const results = records.slice(offset, offset + Math.min(Number(query.limit), 100));
    response.json({ total_count: recordCount, results });
  });
  const server = await startHttpServer(app, 0, LOOPBACK_HOST);
  directoryServers.push(server);
  return { url: `http://${LOOPBACK_HOST}:${server.port}/records`, queries };
}

describe('GET offices', () => {
  it('serves the sample under the contract, the prefecture first', async () => {
    const server = await startServer();
    await loadSampleData(server.context);
    const { body } = await server.http.get('/offices?departmentCode=38');
    expect(officeListSchema.parse(body)[0].name).toBe('Préfecture de l’Isère');
  });

  it('gives each office the coming public holidays', async () => {
    const server = await startServerWithOffice();
    server.context.getNow = () => new Date('2027-07-13T12:00:00Z');
    const { body } = await server.http.get('/offices?departmentCode=38');
    expect(body[0].closedDates[0]).toBe('2027-07-14');
  });

  it('serves no office of another department', async () => {
    const server = await startServerWithOffice();
    await server.runOperator('departments', 'activate', '73');
    await server.http.get('/offices?departmentCode=73').expect(200, []);
  });

  it.each([
    ['', 400],
    ['?departmentCode=73', 404],
  ])('answers "%s" with %d', async (query, status) => {
    await (await startServer()).http.get(`/offices${query}`).expect(status);
  });
});

describe('offices import', () => {
  it('reads every page of a URL', async () => {
    const [server, api] = await Promise.all([startServer(), startDirectoryApi(650)]);
    await runImport(server, api.url);
    expect(await listIsereOffices(server)).toHaveLength(650);
  });

  it('asks only for the department', async () => {
    const [server, api] = await Promise.all([startServer(), startDirectoryApi(1)]);
    await runImport(server, api.url);
    expect(api.queries[0].where).toContain('startswith(code_insee_commune, "38")');
  });

  it.each([
    ['fails', (response) => response.sendStatus(503), 'returned status 503'],
    ['is HTML', (response) => response.send('<html>'), 'as JSON'],
    ['is empty', (response) => response.json({ results: [] }), 'ended after 200 of 250 records'],
  ])('stores nothing if a later page %s', async (_, answerLastPage, expectedMessage) => {
    const [server, api] = await Promise.all([
      startServer(),
      startDirectoryApi(250, answerLastPage),
    ]);
    await expect(runImport(server, api.url)).rejects.toThrow(expectedMessage);
    expect(await listIsereOffices(server)).toEqual([]);
  });

  it('lists each skipped record with its reason', async () => {
    const output = await importRecords(await startServer(), [
      buildDirectoryRecord(),
      buildDirectoryRecord({ id: 'vif', nom: 'Mairie - Vif', adresse: null }),
      buildDirectoryRecord(),
    ]);
    expect(output.split('\n').slice(0, 3)).toEqual([
      'Skipped record 2 (Mairie - Vif): no address with coordinates',
      'Skipped record 3 (Mairie - Voiron): duplicate id voiron',
      'Department 38: 1 imported (1 new), 2 skipped.',
    ]);
  });

  it('does not store the staff field', async () => {
    const server = await startServer();
    await importRecords(server, [
      buildDirectoryRecord({ affectation_personne: [{ nom: 'Staff' }] }),
    ]);
    const snapshot = await server.context.firestore.doc('offices/voiron').get();
    expect(JSON.stringify(snapshot.data())).not.toContain('Staff');
  });

  it('updates the directory’s fields and keeps the operator’s', async () => {
    const server = await startServerWithOffice();
    await updateOffice(server, '--services', 'identity_documents', '--accessibility', 'Rampe');
    await server.runOperator('offices', 'set-wait', 'voiron', '10');
    await importRecords(server, [buildDirectoryRecord({ nom: 'Hôtel de ville', telephone: null })]);
    expect(await getFirstOffice(server)).toMatchObject({
      name: 'Hôtel de ville',
      phone: null,
      services: ['identity_documents'],
      accessibility: 'Rampe',
      waitMinutes: 10,
    });
  });

  it.each([
    ['keeps', [], ['vif', 'voiron']],
    ['deletes, with --prune,', ['--prune'], ['vif']],
  ])('%s an office that the source lacks', async (_, options, expectedIds) => {
    const server = await startServerWithOffice();
    await importRecords(server, [buildDirectoryRecord({ id: 'vif' })], ...options);
    expect((await listIsereOffices(server)).map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  it('refuses to prune from a file that holds one page of several', async () => {
    const page = JSON.stringify({ total_count: 600, results: [buildDirectoryRecord()] });
    await expect(runImport(await startServer(), writeSourceFile(page), '--prune')).rejects.toThrow(
      'holds only 1 of 600 records',
    );
  });

  it('refuses a source with no office of the department', async () => {
    await expect(importRecords(await startServerWithOffice(), [], '--prune')).rejects.toThrow(
      'no office of department 38',
    );
  });
});

describe('offices set-wait', () => {
  it('stores the minutes with the current time', async () => {
    const server = await startServerWithOffice();
    server.context.getNow = () => new Date('2027-07-13T08:00:00Z');
    await server.runOperator('offices', 'set-wait', 'voiron', '0');
    expect(await getFirstOffice(server)).toMatchObject({
      waitMinutes: 0,
      waitUpdatedAt: '2027-07-13T08:00:00.000Z',
    });
  });

  it('clears the waiting time with none', async () => {
    const server = await startServerWithOffice();
    await server.runOperator('offices', 'set-wait', 'voiron', '15');
    await server.runOperator('offices', 'set-wait', 'voiron', 'none');
    expect(await getFirstOffice(server)).toMatchObject({ waitMinutes: null, waitUpdatedAt: null });
  });

  it.each([
    ['voiron', '', 'minutes:'],
    ['voiron', '1.5', 'minutes:'],
    ['voiron', '601', 'minutes:'],
    ['vif', '15', 'Office vif does not exist'],
  ])('refuses "%s" "%s"', async (id, minutes, expectedMessage) => {
    const server = await startServerWithOffice();
    await expect(server.runOperator('offices', 'set-wait', id, minutes)).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('offices update', () => {
  it('changes only the given field', async () => {
    const server = await startServerWithOffice();
    const office = await getFirstOffice(server);
    await updateOffice(server, '--booking-url', 'https://rdv.example');
    expect(await getFirstOffice(server)).toEqual({ ...office, bookingUrl: 'https://rdv.example' });
  });

  it('replaces the hours', async () => {
    const server = await startServerWithOffice();
    await updateOffice(server, '--hours', 'sat 9:00-12:00');
    expect((await getFirstOffice(server)).hours).toEqual([
      { weekday: 6, open: '09:00', close: '12:00' },
    ]);
  });

  it('returns to the directory’s value with --reset', async () => {
    const server = await startServerWithOffice();
    await updateOffice(server, '--phone', 'none');
    await updateOffice(server, '--reset', 'phone');
    expect((await getFirstOffice(server)).phone).toBe('04 76 67 27 37');
  });

  it.each([
    [[], 'at least one option'],
    [['--booking-url', 'rdv.example'], 'bookingUrl'],
    [['--services', 'passports'], 'services'],
    [['--phone', '04 76'], 'phone'],
    [['--hours', 'mon 12:00-09:00'], '"12:00-09:00" is not a period'],
  ])('refuses %j', async (options, expectedMessage) => {
    await expect(updateOffice(await startServerWithOffice(), ...options)).rejects.toThrow(
      expectedMessage,
    );
  });
});

it('lists the offices that match a query, with their ids', async () => {
  const server = await startServerWithOffice();
  await importRecords(server, [buildDirectoryRecord({ id: 'annexe', nom: 'Mairie annexe' })]);
  expect(await server.runOperator('offices', 'list', '--department', '38', 'ANNEXE')).toBe(
    'annexe Mairie annexe: services town_hall; wait none; booking none',
  );
});
