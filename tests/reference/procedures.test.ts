import { DEPARTMENTS } from '@parvis/content/departments';
import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { readdirSync, readFileSync } from 'node:fs';
import { getProcedure } from '../support/procedures';
import { getReferencePath } from '../support/reference';

const readText = (...segments) => readFileSync(getReferencePath(...segments), 'utf8');
const references = JSON.parse(readText('procedures/index.json')).procedures;

it('has every department with its time zone', () => {
  expect(DEPARTMENTS.map(({ code, timeZone }) => [code, timeZone])).toEqual(
    JSON.parse(readText('departments.json')).map((row) => [row.code, row.time_zone]),
  );
});

it.each(references)(
  'cites the official page of $id',
  ({ id, category, ficheUrl, ficheModifiedOn }) => {
    expect(getProcedure(id)).toMatchObject({
      category,
      source: { url: ficheUrl, updatedOn: ficheModifiedOn },
    });
  },
);

it.each(references.filter(({ fee }) => typeof fee?.amountEur === 'number'))(
  'has the official fee of $id',
  ({ id, fee }) => {
    expect(getProcedure(id).fees.map(({ amountEur }) => amountEur)).toContain(fee.amountEur);
  },
);

it('links only to addresses that the official texts give', () => {
  const officialText = readdirSync(getReferencePath('procedures/fiches'))
    .map((fileName) => readText('procedures/fiches', fileName))
    .join('\n');
  const urls = PROCEDURES.flatMap(({ requiredDocs, onlineOptions, forms }) =>
    [...requiredDocs, ...onlineOptions, ...forms].flatMap(({ url }) => url ?? []),
  );
  expect([...new Set(urls)].filter((url) => !officialText.includes(url))).toEqual([]);
});
