import { emergencyContactListSchema } from '@parvis/contract/emergency/schema';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadSampleData } from '../../../dev/sample-data/emergency';
import { startServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

function importRow(server, row, encoding = 'utf-8') {
  const filePath = path.join(createTemporaryDirectory(), 'centres.csv');
  writeFileSync(filePath, `kind,name,phone,address,lat,lng\n${row}\n`, encoding);
  return server.runOperator('contacts', 'import', '--department', '38', filePath);
}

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

it('refuses a file that is not UTF-8, rather than garble its accents', async () => {
  await expect(
    importRow(await startServer(), 'fire,Échirolles,,,45.14,5.7', 'latin1'),
  ).rejects.toThrow('is not UTF-8');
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
