import type { LicenceStatus } from '@parvis/contract/licence/schema';
import type { Identity } from '../../../functions/src/licence/identity-provider';

export interface TestLogin {
  login: string;
  identity: Identity;
  /** Null if the registry has no licence for this person. */
  points: number | null;
}

function createIdentity(
  givenName: string,
  familyName: string,
  gender: string,
  birthdate: string,
): Identity {
  return {
    given_name: givenName,
    family_name: familyName,
    gender,
    birthdate,
    birthplace: '38185',
    birthcountry: '99100',
  };
}

export const TEST_LOGINS: TestLogin[] = [
  {
    login: 'camille',
    identity: createIdentity('Camille', 'Martin', 'female', '1988-04-12'),
    points: 12,
  },
  { login: 'karim', identity: createIdentity('Karim', 'Benali', 'male', '1995-09-30'), points: 6 },
  { login: 'louis', identity: createIdentity('Louis', 'Perrin', 'male', '1972-01-23'), points: 0 },
  {
    login: 'ines',
    identity: createIdentity('Inès', 'Moreau', 'female', '2006-06-05'),
    points: null,
  },
];

export const TEST_NEPH_RECORDS: Record<string, Omit<LicenceStatus, 'checkedAt'>> = {
  '260138200411': { examResult: 'pending', productionStatus: null },
  '260138200412': { examResult: 'failed', productionStatus: null },
  '260138200415': { examResult: 'passed', productionStatus: null },
  '260138200416': { examResult: 'passed', productionStatus: 'ordered' },
  '260138200417': { examResult: 'passed', productionStatus: 'in_production' },
  '260138200418': { examResult: 'passed', productionStatus: 'shipped' },
  '260138200419': { examResult: 'passed', productionStatus: 'available' },
  '260138200420': { examResult: null, productionStatus: null },
};

export function getFullName({ identity }: TestLogin): string {
  return `${identity.given_name} ${identity.family_name}`;
}
