import type { RequiredDocument } from '@parvis/contract/procedures/schema';

export const FRENCH_NATIONALITY_DETAIL =
  'Sa carte d’identité ou son passeport valide. Un certificat de nationalité française convient s’il a moins de 6 mois.';

export const marriageCertificate: RequiredDocument = {
  id: 'marriage-certificate',
  label: 'Acte de mariage',
  detail:
    'Copie intégrale. Pour un mariage à l’étranger, sa transcription à l’état civil français.',
};

export const spouseNationalityProof: RequiredDocument = {
  id: 'spouse-nationality-proof',
  label: 'Preuve que votre conjoint est français',
  detail: FRENCH_NATIONALITY_DETAIL,
};

export const cohabitationStatement: RequiredDocument = {
  id: 'cohabitation-statement',
  label: 'Déclaration de vie commune',
  detail: 'Sur l’honneur, faite à deux.',
};

export const cohabitationProof: RequiredDocument = {
  id: 'cohabitation-proof',
  label: 'Preuves de vie commune',
  detail: 'Par exemple : bail, facture d’électricité ou RIB à vos deux noms.',
};

export const childBirthCertificate: RequiredDocument = {
  id: 'child-birth-certificate',
  label: 'Acte de naissance de l’enfant',
  detail: 'Copie intégrale, avec la filiation.',
};

export const childResidenceProof: RequiredDocument = {
  id: 'child-residence-proof',
  label: 'Preuve que l’enfant vit en France',
  detail: 'Toute preuve est admise, par exemple un certificat de l’école ou de la crèche.',
};

export const childSupportProof: RequiredDocument = {
  id: 'child-support-proof',
  label: 'Preuves que vous élevez l’enfant',
  detail:
    'Depuis sa naissance ou depuis 2 ans au moins : pension versée, achats pour lui, suivi scolaire, témoignages…',
};

export const frenchParentSupportProof: RequiredDocument = {
  id: 'french-parent-support-proof',
  label: 'Preuves que le parent français élève l’enfant',
  detail:
    'Depuis sa naissance ou depuis 2 ans au moins : pension versée, achats pour lui… À défaut, la décision du juge qui fixe cette contribution.',
  when: [{ acknowledgement: ['yes'] }],
};

export const reunificationVisa: RequiredDocument = {
  id: 'reunification-visa',
  label: 'Visa de regroupement familial',
  detail: 'Le visa de long séjour délivré pour votre arrivée en France.',
};

export const reunificationDecision: RequiredDocument = {
  id: 'reunification-decision',
  label: 'Autorisation de regroupement familial',
};

export const joinedRelativePermit: RequiredDocument = {
  id: 'joined-relative-permit',
  label: 'Titre de séjour du proche rejoint',
};

export const protectionDecision: RequiredDocument = {
  id: 'protection-decision',
  label: 'Décision de l’Ofpra ou de la CNDA',
  detail: 'Celle qui accorde le statut de réfugié ou la protection subsidiaire.',
};
