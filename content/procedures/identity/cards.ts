import { createIdentityProcedure } from './factory';

export const identityCardAdultRenewal = createIdentityProcedure({
  id: 'identity-card-adult-renewal',
  documentType: 'id_card',
  audience: 'adult',
  reason: 'renewal',
  title: 'Renouveler une carte d’identité',
  summary:
    'Remplacez une carte périmée ou qui expire dans moins d’un an, ou passez au format carte bancaire.',
  icon: 'badge',
  keywords: ['refaire ma carte d’identité', 'nouveau format', 'changement de nom'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21089',
    updatedOn: '2026-11-13',
  },
});

export const identityCardMinorFirst = createIdentityProcedure({
  id: 'identity-card-minor-first',
  documentType: 'id_card',
  audience: 'minor',
  reason: 'first',
  title: 'Première carte d’identité',
  summary: 'Un enfant français peut avoir sa carte d’identité dès la naissance, gratuitement.',
  icon: 'badge',
  keywords: ['faire une carte d’identité', 'nouveau-né'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1342',
    updatedOn: '2026-04-27',
  },
});

export const identityCardAdultLost = createIdentityProcedure({
  id: 'identity-card-adult-lost',
  documentType: 'id_card',
  audience: 'adult',
  reason: 'lost',
  title: 'Carte d’identité perdue',
  summary: 'Déclarez la perte et demandez une nouvelle carte au même rendez-vous.',
  icon: 'search-off',
  keywords: ['j’ai perdu ma carte d’identité', 'j’ai perdu mes papiers', 'portefeuille'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1344',
    updatedOn: '2026-04-08',
  },
});

export const identityCardMinorRenewal = createIdentityProcedure({
  id: 'identity-card-minor-renewal',
  documentType: 'id_card',
  audience: 'minor',
  reason: 'renewal',
  title: 'Renouveler une carte d’identité',
  summary: 'Remplacez la carte de votre enfant si elle est périmée ou expire dans moins d’un an.',
  icon: 'badge',
  keywords: ['refaire sa carte d’identité'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21090',
    updatedOn: '2026-06-19',
  },
});

export const identityCardAdultStolen = createIdentityProcedure({
  id: 'identity-card-adult-stolen',
  documentType: 'id_card',
  audience: 'adult',
  reason: 'stolen',
  title: 'Carte d’identité volée',
  summary: 'Déclarez le vol, puis demandez une nouvelle carte en mairie.',
  icon: 'local-police',
  keywords: ['on m’a volé ma carte d’identité', 'on m’a volé mes papiers', 'portefeuille'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1759',
    updatedOn: '2026-04-08',
  },
});

export const identityCardAdultFirst = createIdentityProcedure({
  id: 'identity-card-adult-first',
  documentType: 'id_card',
  audience: 'adult',
  reason: 'first',
  title: 'Première carte d’identité',
  summary:
    'Vous êtes de nationalité française et n’avez jamais eu de carte d’identité. Elle est gratuite.',
  icon: 'badge',
  keywords: ['faire une carte d’identité'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1341',
    updatedOn: '2026-04-08',
  },
});

export const identityCardMinorLost = createIdentityProcedure({
  id: 'identity-card-minor-lost',
  documentType: 'id_card',
  audience: 'minor',
  reason: 'lost',
  title: 'Carte d’identité perdue',
  summary: 'Déclarez la perte de la carte de votre enfant et refaites-la au même rendez-vous.',
  icon: 'search-off',
  keywords: ['mon enfant a perdu sa carte d’identité'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1153',
    updatedOn: '2026-06-19',
  },
});

export const identityCardMinorStolen = createIdentityProcedure({
  id: 'identity-card-minor-stolen',
  documentType: 'id_card',
  audience: 'minor',
  reason: 'stolen',
  title: 'Carte d’identité volée',
  summary: 'Déclarez le vol de la carte de votre enfant, puis refaites-la en mairie.',
  icon: 'local-police',
  keywords: ['on lui a volé sa carte d’identité'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1794',
    updatedOn: '2026-06-19',
  },
});
