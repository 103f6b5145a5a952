import { getReferencePath } from '../../support/reference';
import { startServer } from '../../support/server';

const RECORD_PATH = getReferencePath('offices', 'annuaire-api-v2.1-record.json');

it('imports and serves a real record of the directory API', async () => {
  const server = await startServer();
  await server.runOperator('departments', 'activate', '60');
  await server.runOperator('offices', 'import', '--department', '60', RECORD_PATH);

  expect((await server.http.get('/offices?departmentCode=60')).body).toMatchObject([
    {
      name: 'Mairie - Verderonne',
      address: "13 rue de l'Église, 60140 Verderonne",
      lat: 49.3306999207,
      lng: 2.49821996689,
      services: ['town_hall'],
      hours: [
        { weekday: 2, open: '17:00', close: '19:00' },
        { weekday: 6, open: '09:00', close: '11:30' },
      ],
      accessibility: null,
      phone: '03 44 73 08 09',
      websiteUrl: 'http://communedeverderonne.com',
    },
  ]);
});
