import { findFormDefinition, FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import fc from 'fast-check';
import { listStepIds } from '../../../src/domain/forms/drafts';
import { getReusedValues, listReuseSuggestions } from '../../../src/domain/forms/reuse';
import { splitStreet } from '../../../src/domain/forms/street';
import { getPrintedValues, parseField } from '../../../src/domain/forms/validation';
import { listFields } from '../../../src/domain/forms/visibility';

const NOW = new Date('2027-01-11T12:00:00Z');
const transferCertificate = findFormDefinition('15776');

fc.configureGlobal({ seed: 15776 });

function parseText(type, text, fieldOptions = {}, otherValues = {}) {
  const field = { id: 'value', label: 'Value', type, ...fieldOptions };
  return parseField(field, { ...otherValues, value: text }, NOW);
}

describe('field values', () => {
  test.each([
    ['plate', 'ab123cd', 'AB-123-CD'],
    ['plate', 'AB 123 CD', 'AB-123-CD'],
    ['plate', 'AB-123-CD', 'AB-123-CD'],
    ['plate', '1234ab38', '1234 AB 38'],
    ['plate', '123 abc 974', '123 ABC 974'],
    ['plate', '12 AB 2a', '12 AB 2A'],
    ['date', '1/2/2016', '01/02/2016'],
    ['date', '01022016', '01/02/2016'],
    ['date', '29.2.2016', '29/02/2016'],
    ['time', '9h', '09:00'],
    ['time', '930', '09:30'],
    ['time', '14 h 30', '14:30'],
    ['vin', 'vf1rfb00x 57123456', 'VF1RFB00X57123456'],
    ['formulaNumber', '2016 ab 12345', '2016AB12345'],
    ['postcode', '38 000', '38000'],
    ['department', '2a', '2A'],
    ['siret', '732 829 320 00074', '73282932000074'],
    ['siret', '35600000049837', '35600000049837'],
    ['phone', '+33 (0)6 39 98 12 34', '06 39 98 12 34'],
    ['phone', '0041 22 123 45 67', '+41221234567'],
    ['integer', '128 450', '128450'],
    ['email', ' Camille@Example.org ', 'camille@example.org'],
    ['website', 'https://www.example.org/club', 'www.example.org/club'],
    ['name', '  N’Diaye   Ćosić ', 'N’Diaye Ćosić'],
    ['name', 'Nguye\u0302\u0303n', 'Nguyễn'],
  ])('the %s "%s" is printed as "%s"', (type, text, expectedValue) => {
    expect(parseText(type, text)).toEqual({ value: expectedValue });
  });

  test.each([
    ['plate', 'AI-123-CD'],
    ['plate', 'AB-12-CD'],
    ['date', '1/2/16'],
    ['date', '122016'],
    ['time', '24:00'],
    ['vin', 'VF1RFB00X5712345'],
    ['vin', 'VF1RFBOOX57123456'],
    ['formulaNumber', '16AB12345'],
    ['postcode', '3800'],
    ['postcode', '00123'],
    ['siret', '73282932000075'],
    ['phone', '06 39 98'],
    ['integer', '1284.5'],
    ['email', 'jean@example'],
    ['website', 'mon site'],
  ])('the %s "%s" is refused', (type, text) => {
    expect(parseText(type, text).problem).toEqual({ code: type });
  });

  test('a character that the font lacks is named', () => {
    expect(parseText('name', 'Li 李').problem).toEqual({ code: 'unprintable', character: '李' });
  });

  test('a value over the maximum length is refused, not cut', () => {
    expect(parseText('text', 'abcd', { maxLength: 3 }).problem.code).toBe('tooLong');
  });

  test('a postcode abroad has no fixed format', () => {
    const parsed = parseText(
      'postcode',
      '1204',
      { countryFieldId: 'country' },
      { country: 'Suisse' },
    );

    expect(parsed).toEqual({ value: '1204' });
  });

  test('spaces do not fill a required field', () => {
    expect(parseText('name', '   ').problem.code).toBe('required');
  });

  test('a printed value is accepted again unchanged', () => {
    const types = fc.constantFrom('plate', 'date', 'time', 'phone', 'integer', 'postcode', 'name');
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789ab /-'), maxLength: 10 });

    fc.assert(
      fc.property(types, texts, (type, text) => {
        const { value } = parseText(type, text);
        expect(parseText(type, value).value).toBe(value);
      }),
      { numRuns: 3000 },
    );
  });

  test('any text in any field gives a value or a problem', () => {
    const fields = fc.constantFrom(...FORM_DEFINITIONS.flatMap(listFields));

    fc.assert(
      fc.property(fields, fc.string({ unit: 'binary' }), (field, text) => {
        expect(parseField(field, { [field.id]: text }, NOW).value).toEqual(expect.any(String));
      }),
    );
  });
});

describe('dates', () => {
  test.each([
    ['31/02/2016', undefined, 'nonexistentDate'],
    ['11/01/2027', 'past', undefined],
    ['12/01/2027', 'past', 'futureDate'],
    ['12/01/2009', 'minorBirth', undefined],
    ['11/01/2009', 'minorBirth', 'notMinor'],
    ['10/01/2027', 'yearFromSignature', 'pastDate'],
    ['10/01/2028', 'yearFromSignature', undefined],
    ['11/01/2028', 'yearFromSignature', 'overOneYear'],
  ])('on 11/01/2027, %s with the range %s has the problem %s', (text, dateRange, expectedCode) => {
    expect(parseText('date', text, { dateRange }).problem?.code).toBe(expectedCode);
  });

  test('an authorisation signed on 1 September may last until 31 August', () => {
    const range = { dateRange: 'yearFromSignature' };

    const { problem } = parseText('date', '31/08/2028', range, { signature_date: '1/9/2027' });

    expect(problem).toBeUndefined();
  });
});

describe('splitStreet', () => {
  test.each([
    ['12 bis rue des Lilas', ['12', 'bis', 'rue', 'des Lilas']],
    ['12B, Allée du Parc', ['12', 'B', 'Allée', 'du Parc']],
    ['4-6 av. Foch', ['4-6', '', 'av.', 'Foch']],
    ['place de Verdun', ['', '', 'place', 'de Verdun']],
    ['3 Terrasse du Lac', ['3', '', '', 'Terrasse du Lac']],
    ['Les Granges', ['', '', '', 'Les Granges']],
  ])('splits "%s"', (street, [number, extension, type, name]) => {
    expect(splitStreet(street)).toEqual({ number, extension, type, name });
  });
});

describe('conditions', () => {
  test('the steps of the buyer are skipped when that part is filled by hand', () => {
    expect(listStepIds(transferCertificate, { buyerEntry: 'byHand' })).not.toContain('buyer');
  });

  test('the value of a hidden field is not printed', () => {
    const fields = { seller_kind: 'company', seller_lastName: 'Martin' };

    expect(getPrintedValues(transferCertificate, fields, NOW).seller_lastName).toBeUndefined();
  });

  test('an option that the definition no longer has is not printed', () => {
    const values = getPrintedValues(transferCertificate, { certificate: 'removed' }, NOW);

    expect(values.certificate).toBeUndefined();
  });
});

describe('reuse', () => {
  const createDraft = (fields) => ({ formCode: '15776', fields });
  const listPeople = (...drafts) => listReuseSuggestions('person', drafts, FORM_DEFINITIONS, NOW);

  test('both parties of a sale are suggested', () => {
    const people = listPeople(createDraft({ seller_lastName: 'Martin', buyer_lastName: 'Petit' }));

    expect(people.map(({ title }) => title)).toEqual(['Martin', 'Petit']);
  });

  test('a person is suggested once, with the most recent address', () => {
    const people = listPeople(
      createDraft({ seller_lastName: 'Martin' }),
      createDraft({ seller_lastName: 'MARTIN', seller_city: 'Voiron' }),
      createDraft({ seller_lastName: 'Martin', seller_city: 'Vienne' }),
    );

    expect(people.map(({ detail }) => detail)).toEqual(['Voiron']);
  });

  test('only the values that the new form asks for are copied', () => {
    const [person] = listPeople(createDraft({ seller_lastName: 'Martin', seller_sex: 'male' }));
    const subject = { kind: 'person', prefix: 'parent' };

    expect(getReusedValues(findFormDefinition('15646'), subject, person)).toEqual({
      parent_lastName: 'Martin',
    });
  });
});
