import {
  fetchAlerts,
  publishAlert,
  putRegistration,
  runPublish,
} from '../../support/alerts/server';
import { startServer } from '../../support/server';

let server;

function setServerTime(instant) {
  server.context.getNow = () => new Date(instant);
}

beforeEach(async () => {
  server = await startServer();
  setServerTime('2027-01-11T08:00:00Z');
});

describe('GET alerts', () => {
  it('serves the public fields of a published alert', async () => {
    const id = await publishAlert(server, {
      hazard: 'flood',
      advice: 'Montez à l’étage.',
      'ends-at': '2027-01-11T18:00+01:00',
    });

    expect(await fetchAlerts(server)).toEqual([
      {
        id,
        departmentCode: '38',
        category: 'weather',
        severity: 'orange',
        hazard: 'flood',
        title: 'Crue de l’Isère',
        body: 'La rivière monte.',
        area: 'Grenoble',
        advice: ['Montez à l’étage.'],
        startsAt: '2027-01-11T08:00:00.000Z',
        endsAt: '2027-01-11T17:00:00.000Z',
        updatedAt: '2027-01-11T08:00:00.000Z',
      },
    ]);
  });

  it('contains an alert published just after the list was cached', async () => {
    await fetchAlerts(server);

    const id = await publishAlert(server);

    expect(await fetchAlerts(server)).toMatchObject([{ id }]);
  });

  it('contains an escalation made just after the list was cached', async () => {
    const id = await publishAlert(server);
    await fetchAlerts(server);

    await server.runOperator('alerts', 'update', id, '--severity=red');

    expect(await fetchAlerts(server)).toMatchObject([{ severity: 'red' }]);
  });

  it('answers 304 while nothing has changed', async () => {
    const { headers } = await server.http.get('/alerts?departmentCode=38');

    await server.http
      .get('/alerts?departmentCode=38')
      .set('If-None-Match', headers.etag)
      .expect(304);
  });

  it('omits the alerts of another department', async () => {
    await server.runOperator('departments', 'activate', '73');
    await publishAlert(server, { department: '73' });

    expect(await fetchAlerts(server)).toEqual([]);
  });

  it.each([
    ['2027-02-10T08:59:00Z', 1],
    ['2027-02-10T09:00:00Z', 0],
  ])('keeps an alert for 30 days after its end: at %s it lists %i', async (instant, count) => {
    await publishAlert(server, { 'ends-at': '2027-01-11T09:00:00Z' });
    setServerTime(instant);

    expect(await fetchAlerts(server)).toHaveLength(count);
  });

  it.each([
    ['', 400],
    ['?departmentCode=a/b', 400],
    ['?departmentCode=73', 404],
  ])('refuses the query "%s" with %i', async (query, status) => {
    await server.http.get(`/alerts${query}`).expect(status);
  });

  it.each(['post', 'put', 'patch', 'delete'])('has no %s counterpart', async (method) => {
    await server.http[method]('/alerts').send({ title: 'Fausse alerte' }).expect(404);
  });
});

describe('operator alerts publish', () => {
  it('shows the notification and the number of recipients', async () => {
    await putRegistration(server).expect(200);

    expect(await runPublish(server)).toContain(
      'Push to 1 registration(s):\n  Alerte orange · Crue de l’Isère\n  Grenoble. La rivière monte.',
    );
  });

  it('states the start of an announced alert in the department’s time zone', async () => {
    const output = await runPublish(server, { 'starts-at': '2027-01-12T17:00:00Z' });

    expect(output).toContain('Grenoble, à partir du mardi 12 janvier à 18:00.');
  });

  it('saves nothing in a dry run', async () => {
    await runPublish(server, { 'dry-run': true });

    expect(await server.context.firestore.listCollections()).toEqual([]);
  });

  it('creates no delivery with --silent', async () => {
    await publishAlert(server, { silent: true });

    expect(await server.runOperator('alerts', 'list', '--department=38')).not.toContain('push');
  });

  it.each([
    [{ severity: 'purple' }, /^severity/],
    [{ category: undefined }, /^category/],
    [{ hazard: 'meteor' }, /^hazard/],
    [{ title: ' ' }, /^title/],
    [{ title: 'a'.repeat(81) }, /^title/],
    [{ 'ends-at': '2027-01-11T18:00' }, /^endsAt: Expected a time with its offset/],
    [{ 'ends-at': '2027-02-30T18:00Z' }, /^endsAt/],
    [{ 'ends-at': '2027-01-11T07:00Z' }, /^endsAt/],
    [{ 'starts-at': '2027-01-13T07:00Z', 'ends-at': '2027-01-12T07:00Z' }, /^endsAt/],
    [{ department: '73' }, /not active/],
  ])('refuses %j', async (options, message) => {
    await expect(runPublish(server, options)).rejects.toThrow(message);
  });

  it('refuses the same alert a second time', async () => {
    const id = await publishAlert(server);

    await expect(runPublish(server)).rejects.toThrow(`Alert ${id} has the same title`);
  });
});

describe('operator alerts update and end', () => {
  it('changes only the given fields', async () => {
    const id = await publishAlert(server, { advice: 'Montez à l’étage.' });
    const [alert] = await fetchAlerts(server);

    await server.runOperator('alerts', 'update', id, '--area=Voiron');

    expect(await fetchAlerts(server)).toEqual([{ ...alert, area: 'Voiron' }]);
  });

  it('removes the end with --ends-at=none', async () => {
    const id = await publishAlert(server, { 'ends-at': '2027-01-11T18:00Z' });

    await server.runOperator('alerts', 'update', id, '--ends-at=none');

    expect(await fetchAlerts(server)).toMatchObject([{ endsAt: null }]);
  });

  it.each([
    ['an escalation', ['red'], 'Push to'],
    ['the same severity', ['orange'], 'No push'],
    ['a de-escalation', ['yellow'], 'No push'],
    ['a return to a severity that was pushed', ['yellow', 'orange'], 'No push'],
  ])('after an orange alert, reports for %s (%j): %s', async (_name, severities, expectedText) => {
    const id = await publishAlert(server);

    let output;
    for (const severity of severities) {
      output = await server.runOperator('alerts', 'update', id, `--severity=${severity}`);
    }

    expect(output).toContain(expectedText);
  });

  it('states the expected format of a malformed end', async () => {
    const id = await publishAlert(server);

    await expect(server.runOperator('alerts', 'update', id, '--ends-at=18:00')).rejects.toThrow(
      'endsAt: Expected a time with its offset',
    );
  });

  it('refuses an update without a change', async () => {
    const id = await publishAlert(server);

    await expect(server.runOperator('alerts', 'update', id)).rejects.toThrow('at least one change');
  });

  it('ends an alert now', async () => {
    const id = await publishAlert(server);
    setServerTime('2027-01-11T10:00:00Z');

    await server.runOperator('alerts', 'end', id);

    expect(await fetchAlerts(server)).toMatchObject([{ endsAt: '2027-01-11T10:00:00.000Z' }]);
  });

  it('refuses to update an alert that has ended', async () => {
    const id = await publishAlert(server);
    await server.runOperator('alerts', 'end', id);

    await expect(server.runOperator('alerts', 'update', id, '--severity=red')).rejects.toThrow(
      'ended at',
    );
  });

  it('refuses an unknown id', async () => {
    await expect(server.runOperator('alerts', 'end', 'unknown')).rejects.toThrow('does not exist');
  });
});
