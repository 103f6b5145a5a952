import fc from 'fast-check';
import { parseContacts } from '../../../functions/src/emergency/parse-contacts';

const HEADER = 'kind,name,phone,address,lat,lng';
const POLICE_ROW = 'police,Commissariat,04 76 60 40 40,Grenoble,45.1935,5.73606';
const FIRE_ROW = 'fire,Caserne,,Grenoble,45.19167,5.72417';

const parseLines = (...lines) => parseContacts(lines.join('\n'), 100);

it('reads a centre', () => {
  expect(parseLines(HEADER, POLICE_ROW)).toEqual([
    {
      id: expect.any(String),
      kind: 'police',
      name: 'Commissariat',
      phone: '04 76 60 40 40',
      hasPublicLine: true,
      address: 'Grenoble',
      lat: 45.1935,
      lng: 5.73606,
      national: false,
    },
  ]);
});

it.each(['', '18'])('gives the national number to a fire station whose phone is "%s"', (phone) => {
  expect(parseLines(HEADER, `fire,Caserne,${phone},,45.19,5.72`)).toMatchObject([
    { phone: '18', hasPublicLine: false },
  ]);
});

it('reads a French spreadsheet export like the plain file', () => {
  const contacts = parseLines(
    'Centres de l’Isère;;;;;',
    'Name;Kind;Phone;Address;Lat;Lng\r',
    'Commissariat ;Police;476604040;Grenoble;45,1935;5,73606\r',
    ';;;;;',
  );
  expect(contacts).toEqual(parseLines(HEADER, POLICE_ROW));
});

it('accepts a distant poison centre', () => {
  expect(parseLines(HEADER, POLICE_ROW, FIRE_ROW, 'poison,Paris,,,48.88,2.35')).toHaveLength(3);
});

it.each([
  ['hospital,CHU,,,45.2,5.7', 'kind "hospital"'],
  ['medical,,,,45.2,5.7', 'name "": Expected a name'],
  ['medical,CHU,04 76,,45.2,5.7', 'phone "04 76"'],
  ['medical,CHU,,,5653141.7,639560.9', 'lat "5653141.7": Expected decimal degrees'],
  ['medical,CHU,,,45.2,', 'Expected both lat and lng'],
  ['medical,CHU,,,,', 'Expected a phone number, coordinates, or both'],
  ['medical,CHU,,,5.7,45.2', 'lat 5.7 and lng 45.2 are swapped'],
  ['medical,CHU,,,45,2,5,7', '8 cells for 6 columns'],
  ['fire,Domène,,,46.193,4.7036', 'Domène is 137 km from the median position'],
  [POLICE_ROW, 'duplicate of line 2'],
])('refuses the row "%s"', (row, expectedMessage) => {
  expect(() => parseLines(HEADER, POLICE_ROW, FIRE_ROW, row)).toThrow(`line 4: ${expectedMessage}`);
});

it('lists every faulty line at once', () => {
  expect(() => parseLines(HEADER, 'a,A,,,45,5', '', 'b,B,,,45,5')).toThrow(/line 2.*\nline 4/);
});

it('names the columns if there is no header', () => {
  expect(() => parseLines(POLICE_ROW)).toThrow('kind, name, phone, address, lat, lng');
});

it('refuses a file without rows', () => {
  expect(() => parseLines(HEADER)).toThrow('found 0');
});

it('reads back any quoted name', () => {
  const name = fc.stringMatching(/^[A-Za-zÉè]([a-z,;"'’-]| [a-z]){0,30}$/);
  const property = fc.property(name, (text) => {
    const row = `fire,"${text.replaceAll('"', '""')}",,,45.19,5.72`;
    expect(parseLines(HEADER, row)[0].name).toBe(text);
  });
  fc.assert(property, { seed: 38 });
});
