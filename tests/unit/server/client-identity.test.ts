import { getClientNetwork } from '../../../functions/src/http/client-identity';

it.each([
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa::1', '8193:3512:0:1'],
])('identifies the client of X-Forwarded-For "%s"', (header, expected) => {
  expect(getClientNetwork({ get: () => header })).toBe(expected);
});
