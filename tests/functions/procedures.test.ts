import { listProcedures } from '../../functions/src/procedures/repository';
import { publishProcedures } from '../../functions/src/procedures/publish';
import { buildProcedure } from '../support/procedures';
import { startServer } from '../support/server';

const PATH = '/procedures?departmentCode=38';

it('serves the published catalogue', async () => {
  const server = await startServer();
  await server.runOperator('content', 'publish');
  expect((await server.http.get(PATH)).body).toHaveLength(50);
});

it('lists the form codes of a procedure', async () => {
  const server = await startServer();
  const { body } = await server.http.get(PATH);
  expect(body.find(({ id }) => id === 'vehicle-sale').formCodes).toContain('15776');
});

it('drops a procedure that the next publication omits', async () => {
  const server = await startServer();
  await server.runOperator('content', 'publish');
  await publishProcedures(server.context, [buildProcedure()]);
  expect((await server.http.get(PATH)).body.map(({ id }) => id)).toEqual(['sample']);
});

it('keeps the published catalogue when the next one is invalid', async () => {
  const { context } = await startServer();
  await publishProcedures(context, [buildProcedure()]);
  await expect(publishProcedures(context, [buildProcedure({ steps: [] })])).rejects.toThrow(
    'sample: steps',
  );
  expect(await listProcedures(context)).toEqual([buildProcedure()]);
});

it.each([
  ['', 400],
  ['?departmentCode=Isère', 400],
  ['?departmentCode=38&departmentCode=01', 400],
  ['?departmentCode=01', 404],
])('refuses the query "%s" and names the field', async (query, status) => {
  const server = await startServer();
  expect(await server.http.get(encodeURI(`/procedures${query}`))).toMatchObject({
    status,
    body: { error: { field: 'departmentCode' } },
  });
});

it('compresses the response', async () => {
  const server = await startServer();
  expect((await server.http.get(PATH)).headers['content-encoding']).toBe('gzip');
});

it('answers a matching ETag with 304', async () => {
  const server = await startServer();
  const { headers } = await server.http.get(PATH);
  expect((await server.http.get(PATH).set('If-None-Match', headers.etag)).status).toBe(304);
});

it('answers an unknown route with a JSON error', async () => {
  const server = await startServer();
  expect((await server.http.get('/unknown')).body.error.code).toBe('not_found');
});
