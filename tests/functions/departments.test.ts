import { startServer } from '../support/server';

async function listActiveCodes(server) {
  const { body } = await server.http.get('/departments');
  return body.filter(({ active }) => active).map(({ code }) => code);
}

it('lists the 101 departments', async () => {
  const server = await startServer();
  expect((await server.http.get('/departments')).body).toHaveLength(101);
});

it('has only the pilot active by default', async () => {
  expect(await listActiveCodes(await startServer())).toEqual(['38']);
});

it('activates a department whose code is typed in lowercase', async () => {
  const server = await startServer();
  await server.runOperator('departments', 'activate', '2a');
  expect(await listActiveCodes(server)).toEqual(['2A', '38']);
});

it('refuses to activate a department that does not exist', async () => {
  const server = await startServer();
  await expect(server.runOperator('departments', 'activate', '99')).rejects.toThrow(
    'Department 99 does not exist',
  );
});

it('refuses an update without an option', async () => {
  const server = await startServer();
  await expect(server.runOperator('departments', 'update', '38')).rejects.toThrow(
    'Expected at least one option',
  );
});

it('does not serve the duty address', async () => {
  const server = await startServer();
  await server.runOperator('departments', 'update', '38', '--duty-email', 'duty@isere.example');
  expect((await server.http.get('/departments')).text).not.toContain('duty@isere.example');
});
