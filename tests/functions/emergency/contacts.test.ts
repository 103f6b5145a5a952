import { emergencyContactListSchema } from '@parvis/contract/emergency/schema';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadSampleData } from '../../../dev/sample-data/emergency';
import { startApiStub } from '../../support/api-stub';
import { startServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const HEADER = 'kind,name,phone,address,lat,lng';

function importFile(server, content) {
  const filePath = path.join(createTemporaryDirectory(), 'centres.csv');
  writeFileSync(filePath, content);
  return server.runOperator('contacts', 'import', '--department', '38', filePath);
}

const importRow = (server, row) => importFile(server, `${HEADER}\n${row}\n`);

async function listNames(server, departmentCode = '38') {
  const { body } = await server.http.get('/emergencyContacts').query({ departmentCode });
  return body.map(({ name }) => name);
}

it('serves the sample under the contract', async () => {
  const server = await startServer();
  await loadSampleData(server.context);
  const { body } = await server.http.get('/emergencyContacts?departmentCode=38');
  const kinds = new Set(emergencyContactListSchema.parse(body).map(({ kind }) => kind));
  expect([...kinds]).toEqual(['police', 'fire', 'medical', 'poison']);
});

it('replaces the earlier list', async () => {
  const server = await startServer();
  await importRow(server, 'fire,Vif,,,45.06,5.67');
  await importRow(server, 'fire,Mens,,,44.82,5.75');
  expect(await listNames(server)).toEqual(['Mens']);
});

it('keeps the earlier list if a line is invalid', async () => {
  const server = await startServer();
  await importRow(server, 'fire,Vif,,,45.06,5.67');
  await expect(importRow(server, 'fire,Mens,,,north,5.75')).rejects.toThrow('line 2');
  expect(await listNames(server)).toEqual(['Vif']);
});

it.each([
  ['UTF-8 with a BOM', (text) => Buffer.from(`\uFEFF${text}`)],
  ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['windows-1252', (text) => Buffer.from(text.replace('’', '\x92'), 'latin1')],
])('reads a file in %s', async (_, encodeText) => {
  const server = await startServer();
  await importFile(server, encodeText(`${HEADER}\nfire,Caserne d’Échirolles,,,45.14,5.7`));
  expect(await listNames(server)).toEqual(['Caserne d’Échirolles']);
});

it('names the URL of a source whose connection closes', async () => {
  const server = await startServer();
  const site = await startApiStub({ 'GET /centres.csv': (request) => request.socket.destroy() });
  const url = `${site.url}/centres.csv`;
  await expect(server.runOperator('contacts', 'import', '--department', '38', url)).rejects.toThrow(
    `${url} is unreachable`,
  );
});

it('serves no centre of another department', async () => {
  const server = await startServer();
  await importRow(server, 'fire,Vif,,,45.06,5.67');
  await server.runOperator('departments', 'activate', '73');
  expect(await listNames(server, '73')).toEqual([]);
});

it('refuses an inactive department', async () => {
  await (await startServer()).http.get('/emergencyContacts?departmentCode=73').expect(404);
});
