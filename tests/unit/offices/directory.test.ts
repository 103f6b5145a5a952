import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import fc from 'fast-check';
import { readSampleOffices } from '../../../dev/sample-data/offices';
import { listClosedDates } from '../../../functions/src/offices/closed-dates';
import { convertRecord } from '../../../functions/src/offices/directory/convert-record';
import { parseHours } from '../../../functions/src/offices/hours';
import { normalizePhone } from '../../../functions/src/shared/phone';
import {
  buildDirectoryAddress,
  buildDirectoryRange,
  buildDirectoryRecord,
} from '../../support/offices';

const convertFields = (fields?) => convertRecord(buildDirectoryRecord(fields), '38');

describe('a directory record', () => {
  it('becomes an office', () => {
    expect(convertFields().entry).toEqual({
      id: 'voiron',
      name: 'Mairie - Voiron',
      address: '12 rue Mainssieux, 38500 Voiron',
      lat: 45.363,
      lng: 5.59213,
      services: ['town_hall'],
      hours: [{ weekday: 1, open: '08:30', close: '12:00' }],
      hoursNote: null,
      accessibility: null,
      phone: '04 76 67 27 37',
      websiteUrl: null,
    });
  });

  it.each([null, undefined, ''])('has unknown hours and phone if those fields are %p', (value) => {
    expect(convertFields({ plage_ouverture: value, telephone: value })).toMatchObject({
      entry: { hours: [], phone: null },
      warnings: [],
    });
  });

  it('may hold real arrays', () => {
    const record = { ...buildDirectoryRecord(), adresse: [buildDirectoryAddress()] };
    expect(convertRecord(record, '38')).toEqual(convertFields());
  });

  it('takes the street address over the postal one', () => {
    const postalAddress = buildDirectoryAddress({
      type_adresse: 'Adresse postale',
      latitude: '45',
    });
    expect(convertFields({ adresse: [postalAddress, buildDirectoryAddress()] }).entry.lat).toBe(
      45.363,
    );
  });

  it('has both periods on each day of a range', () => {
    const range = buildDirectoryRange({
      nom_jour_fin: 'Mercredi',
      valeur_heure_debut_2: '13:30:00',
      valeur_heure_fin_2: '17:00:00',
    });
    expect(convertFields({ plage_ouverture: [range] }).entry.hours).toEqual(
      parseHours('mon-wed 08:30-12:00 13:30-17:00'),
    );
  });

  it.each([
    { valeur_heure_fin_1: '' },
    { valeur_heure_fin_1: '07:00:00' },
    { valeur_heure_debut_1: '', valeur_heure_fin_1: '' },
    { nom_jour_debut: 'Férié' },
  ])('has unknown hours and a warning if one range has %j', (fields) => {
    const ranges = [buildDirectoryRange(), buildDirectoryRange(fields)];
    expect(convertFields({ plage_ouverture: ranges })).toMatchObject({
      entry: { hours: [] },
      warnings: [expect.stringContaining('hours left unknown')],
    });
  });

  it.each(['plage_ouverture', 'telephone'])(
    'is kept, with a warning, if %s is not JSON',
    (name) => {
      expect(convertFields({ [name]: '[{' })).toMatchObject({
        entry: { id: 'voiron' },
        warnings: [expect.stringContaining(`invalid ${name}`)],
      });
    },
  );

  it('keeps the comment of a range with its days', () => {
    const range = buildDirectoryRange({ nom_jour_fin: 'Jeudi', commentaire: 'Sur rendez-vous' });
    expect(convertFields({ plage_ouverture: [range] }).entry.hoursNote).toBe(
      'Lundi – Jeudi\u00A0: Sur rendez-vous',
    );
  });

  it('spells out an accessibility code', () => {
    const address = buildDirectoryAddress({ accessibilite: 'DEM', note_accessibilite: 'sonnette' });
    expect(convertFields({ adresse: [address] }).entry.accessibility).toBe(
      'Accessible sur demande. Sonnette',
    );
  });

  it('drops a website that is not a web address', () => {
    expect(convertFields({ site_internet: [{ valeur: 'tel:17' }] }).entry.websiteUrl).toBeNull();
  });

  it.each([
    [{ statut_de_diffusion: 'false' }, 'not published'],
    [{ nom: null }, 'no name'],
    [{ id: 'a/b' }, 'invalid id'],
    [{ adresse: '[{' }, 'invalid adresse'],
    [{ code_insee_commune: '73065' }, 'commune 73065 is outside department 38'],
    [{ pivot: [{ type_service_local: 'caf' }] }, 'type "caf" handles no procedure'],
    [{ adresse: [buildDirectoryAddress({ latitude: '' })] }, 'no address with coordinates'],
  ])('with %j is skipped', (fields, skipReason) => {
    expect(convertFields(fields)).toEqual({ skipReason });
  });

  it('never throws, whatever a field holds', () => {
    const fieldName = fc.constantFrom(...Object.keys(buildDirectoryRecord()));
    const property = fc.property(fieldName, fc.jsonValue(), (name, value) => {
      convertFields({ [name]: value });
    });
    fc.assert(property, { seed: 38, numRuns: 500 });
  });
});

describe('hours', () => {
  it('may run past the end of the week', () => {
    expect(parseHours('sat-mon 9:00-12:00').map(({ weekday }) => weekday)).toEqual([1, 6, 7]);
  });

  it('end at 24:00 if they close at midnight', () => {
    expect(parseHours('fri 18:00-00:00')).toEqual([{ weekday: 5, open: '18:00', close: '24:00' }]);
  });

  it.each(['', 'mon', 'mon 9-12', 'monday 09:00-12:00', 'mon 09:00-25:00'])(
    'refuse "%s"',
    (text) => {
      expect(() => parseHours(text)).toThrow(/is not a/);
    },
  );
});

it.each([
  ['+33 4 76 60 34 00', '04 76 60 34 00'],
  ['04.76.60.34.00 (standard)', '04 76 60 34 00'],
  ['476603400', '04 76 60 34 00'],
  ['05 96 39 36 00', '05 96 39 36 00'],
  ['39 39', '3939'],
  ['04 76 60', null],
  ['4.76603E+08', null],
])('normalises the phone "%s" to %p', (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

describe('closed dates', () => {
  const now = new Date('2027-01-11T09:00:00Z');

  it('are the eleven national holidays of the coming year', async () => {
    expect((await listClosedDates('38', now)).join(' ')).toBe(
      '2027-03-29 2027-05-01 2027-05-06 2027-05-08 2027-05-17 2027-07-14 2027-08-15 2027-11-01 2027-11-11 2027-12-25 2028-01-01',
    );
  });

  it.each([
    ['67', '2027-03-26'],
    ['974', '2027-12-20'],
  ])('of department %s include %s', async (departmentCode, date) => {
    expect(await listClosedDates(departmentCode, now)).toContain(date);
  });

  it('keep a holiday that is over in UTC and not yet in the Antilles', async () => {
    expect(await listClosedDates('972', new Date('2027-07-15T01:00:00Z'))).toContain('2027-07-14');
  });
});

describe('the sample', () => {
  it('has at least 25 offices', () => {
    expect(new Set(readSampleOffices().map(({ id }) => id)).size).toBeGreaterThanOrEqual(25);
  });

  it('has an office for each service that a procedure names', () => {
    const offeredServices = readSampleOffices().flatMap(({ services }) => services);
    const namedServices = PROCEDURES.flatMap(({ officeServices }) => officeServices);
    expect(offeredServices).toEqual(expect.arrayContaining(namedServices));
  });
});
