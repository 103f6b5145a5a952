import { createIdentityProcedure } from './factory';

export const passportAdultRenewal = createIdentityProcedure({
  id: 'passport-adult-renewal',
  documentType: 'passport',
  audience: 'adult',
  reason: 'renewal',
  title: 'Renouveler un passeport',
  summary: 'Remplacez un passeport périmé ou qui expire dans moins d’un an.',
  icon: 'flight-takeoff',
  keywords: ['refaire mon passeport', 'changement de nom', 'timbre fiscal'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21091',
    updatedOn: '2026-11-17',
  },
});

export const passportAdultFirst = createIdentityProcedure({
  id: 'passport-adult-first',
  documentType: 'passport',
  audience: 'adult',
  reason: 'first',
  title: 'Premier passeport',
  summary:
    'Vous êtes de nationalité française et n’avez jamais eu de passeport. Il sera valable 10 ans.',
  icon: 'flight-takeoff',
  keywords: ['faire un passeport', 'timbre fiscal'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F14929',
    updatedOn: '2026-04-08',
  },
});

export const passportMinorFirst = createIdentityProcedure({
  id: 'passport-minor-first',
  documentType: 'passport',
  audience: 'minor',
  reason: 'first',
  title: 'Premier passeport',
  summary: 'Un enfant français peut avoir son passeport dès la naissance. Il sera valable 5 ans.',
  icon: 'flight-takeoff',
  keywords: ['faire un passeport', 'nouveau-né', 'timbre fiscal'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F14930',
    updatedOn: '2026-06-19',
  },
});

export const passportMinorRenewal = createIdentityProcedure({
  id: 'passport-minor-renewal',
  documentType: 'passport',
  audience: 'minor',
  reason: 'renewal',
  title: 'Renouveler un passeport',
  summary: 'Remplacez le passeport de votre enfant s’il est périmé ou expire dans moins d’un an.',
  icon: 'flight-takeoff',
  keywords: ['refaire son passeport', 'timbre fiscal'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21092',
    updatedOn: '2026-05-22',
  },
});

export const passportAdultLost = createIdentityProcedure({
  id: 'passport-adult-lost',
  documentType: 'passport',
  audience: 'adult',
  reason: 'lost',
  title: 'Passeport perdu',
  summary: 'Déclarez la perte et demandez un nouveau passeport au même rendez-vous.',
  icon: 'search-off',
  keywords: ['j’ai perdu mon passeport', 'j’ai perdu mes papiers'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21246',
    updatedOn: '2026-04-08',
  },
});

export const passportAdultStolen = createIdentityProcedure({
  id: 'passport-adult-stolen',
  documentType: 'passport',
  audience: 'adult',
  reason: 'stolen',
  title: 'Passeport volé',
  summary: 'Déclarez le vol, puis demandez un nouveau passeport en mairie.',
  icon: 'local-police',
  keywords: ['on m’a volé mon passeport', 'on m’a volé mes papiers'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21247',
    updatedOn: '2026-04-08',
  },
});

export const passportMinorLost = createIdentityProcedure({
  id: 'passport-minor-lost',
  documentType: 'passport',
  audience: 'minor',
  reason: 'lost',
  title: 'Passeport perdu',
  summary: 'Déclarez la perte du passeport de votre enfant et refaites-le au même rendez-vous.',
  icon: 'search-off',
  keywords: ['mon enfant a perdu son passeport'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21244',
    updatedOn: '2026-11-06',
  },
});

export const passportMinorStolen = createIdentityProcedure({
  id: 'passport-minor-stolen',
  documentType: 'passport',
  audience: 'minor',
  reason: 'stolen',
  title: 'Passeport volé',
  summary: 'Déclarez le vol du passeport de votre enfant, puis refaites-le en mairie.',
  icon: 'local-police',
  keywords: ['on lui a volé son passeport'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21245',
    updatedOn: '2026-06-19',
  },
});
