import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import {
  birthCertificate,
  createAddressDocuments,
  currentPermit,
  digitalPhoto,
  medicalCertificate,
  multiYearDocuments,
  nationalityProof,
  nonPolygamyStatement,
  printedPhotos,
  republicPledge,
  taxStamp,
} from './documents';
import {
  childBirthCertificate,
  childResidenceProof,
  childSupportProof,
  cohabitationProof,
  cohabitationStatement,
  FRENCH_NATIONALITY_DETAIL,
  frenchParentSupportProof,
  joinedRelativePermit,
  marriageCertificate,
  reunificationDecision,
  reunificationVisa,
  spouseNationalityProof,
} from './family-documents';
import {
  ARRIVED_AS_CHILD,
  BORN_IN_FRANCE,
  CHILD_WELFARE,
  COUNTER_GROUNDS,
  EXCEPTIONAL,
  FIRST_CARD,
  PARENT,
  PERSONAL_TIES,
  PROTECTION_ORDER,
  REUNIFICATION,
  SPOUSE,
} from './private-life-conditions';

const familyDocuments: RequiredDocument[] = [
  { ...marriageCertificate, when: [SPOUSE] },
  { ...spouseNationalityProof, when: [SPOUSE] },
  {
    ...cohabitationStatement,
    when: [SPOUSE, { joinedRelative: ['spouse'] }],
    unless: [{ cohabitation: ['ended'] }],
  },
  {
    ...cohabitationProof,
    detail:
      'Sur 6 mois au moins en France. Par exemple : bail, facture d’électricité ou RIB à vos deux noms.',
    when: [{ ...SPOUSE, ...FIRST_CARD }],
  },
  { ...cohabitationProof, when: [SPOUSE, { joinedRelative: ['spouse'] }], unless: [FIRST_CARD] },
  {
    id: 'separation-proof',
    label: 'Preuve du décès ou des violences',
    detail:
      'Acte de décès, plainte, jugement de divorce pour faute ou condamnation de votre conjoint.',
    when: [{ cohabitation: ['ended'] }],
  },
  { ...childBirthCertificate, when: [PARENT] },
  {
    id: 'child-nationality-proof',
    label: 'Preuve que l’enfant est français',
    detail: FRENCH_NATIONALITY_DETAIL,
    when: [PARENT],
  },
  { ...childResidenceProof, when: [PARENT] },
  { ...childSupportProof, when: [PARENT] },
  frenchParentSupportProof,
  { ...reunificationVisa, when: [{ ...REUNIFICATION, ...FIRST_CARD }] },
  { ...reunificationDecision, when: [REUNIFICATION] },
  { ...joinedRelativePermit, when: [REUNIFICATION] },
];

const personalTiesDocuments: RequiredDocument[] = [
  {
    id: 'family-records',
    label: 'Actes prouvant vos liens familiaux',
    detail:
      'À jour, selon le cas : acte de mariage, Pacs, actes de naissance avec filiation de vos enfants, parents, frères et sœurs, jugement d’adoption ou de tutelle.',
    when: [PERSONAL_TIES],
  },
  {
    id: 'relatives-identity',
    label: 'Papiers de vos proches en France',
    detail: 'Copie de leur carte de séjour ou de leur carte d’identité.',
    when: [PERSONAL_TIES],
  },
  {
    id: 'relationship-proof',
    label: 'Preuves de relations suivies',
    detail: 'Tout document montrant des liens continus avec votre famille en France.',
    when: [PERSONAL_TIES],
  },
  {
    id: 'social-ties-proof',
    label: 'Preuves de liens professionnels ou personnels',
    detail: 'Contrat de travail, fiches de paie, vie locale ou associative…',
    when: [PERSONAL_TIES],
  },
  {
    id: 'residence-history',
    label: 'Preuves de votre vie en France',
    detail:
      'Visa, courriers d’administrations, certificats médicaux, relevés bancaires, attestations de proches…',
    when: [PERSONAL_TIES],
  },
  {
    id: 'income-proof',
    label: 'Justificatifs de ressources',
    detail: 'Revenus, salaires, relevés bancaires…',
    when: [PERSONAL_TIES],
  },
  {
    id: 'integration-proof',
    label: 'Preuves de votre insertion',
    detail:
      'Attestations d’amis, adhésion à une association, bénévolat, vie scolaire de vos enfants…',
    when: [PERSONAL_TIES],
  },
  {
    id: 'family-abroad-proof',
    label: 'Situation de votre famille au pays',
    detail: 'Ce qui montre l’état de vos liens avec elle, par exemple des actes de décès.',
    when: [PERSONAL_TIES, CHILD_WELFARE],
  },
];

const youngAdultDocuments: RequiredDocument[] = [
  {
    id: 'childhood-residence-proof',
    label: 'Preuves de vie en France depuis vos 13 ans',
    detail:
      'Depuis vos 10 ans si vous êtes tunisien : inscriptions et bulletins scolaires, documents administratifs.',
    when: [ARRIVED_AS_CHILD],
  },
  {
    id: 'parent-residence-proof',
    label: 'Preuves qu’un parent vivait en France',
    detail: 'Un justificatif par semestre, sur la même période.',
    when: [ARRIVED_AS_CHILD],
  },
  {
    id: 'eight-year-presence-proof',
    label: 'Preuves de 8 ans continus en France',
    detail: 'Au moins un document d’une administration par année : école, service social…',
    when: [BORN_IN_FRANCE],
  },
  {
    id: 'school-certificates',
    label: 'Certificats de scolarité',
    detail: 'Pour 5 ans au moins dans un établissement français, après vos 10 ans.',
    when: [BORN_IN_FRANCE],
  },
  {
    id: 'placement-decision',
    label: 'Décision de placement',
    detail: 'Celle qui vous a confié à l’aide sociale à l’enfance.',
    when: [CHILD_WELFARE],
  },
  {
    id: 'training-proof',
    label: 'Preuve d’emploi ou de formation',
    detail:
      'Inscription scolaire, contrat de travail ou d’apprentissage, ou attestation du centre de formation.',
    when: [CHILD_WELFARE],
  },
  {
    id: 'attendance-proof',
    label: 'Preuves du suivi de la formation',
    detail: 'Relevé de notes, attestation d’assiduité.',
    when: [CHILD_WELFARE],
  },
  {
    id: 'care-provider-certificate',
    label: 'Attestation du foyer ou de la famille d’accueil',
    detail: 'Sur votre insertion en France.',
    when: [CHILD_WELFARE],
  },
];

export const privateLifeDocuments: RequiredDocument[] = [
  { ...currentPermit, unless: [{ request: ['first'] }] },
  {
    id: 'entry-proof',
    label: 'Preuve d’entrée régulière en France',
    detail:
      'Pages du passeport avec le cachet d’entrée et le visa éventuel, attestation de dispense de visa ou déclaration sur l’honneur.',
    when: [{ request: ['first'], ground: ['spouse', 'parent'] }],
  },
  nationalityProof,
  { ...birthCertificate, unless: [{ request: ['renewal'] }] },
  { ...digitalPhoto, unless: COUNTER_GROUNDS },
  { ...printedPhotos, when: COUNTER_GROUNDS },
  ...createAddressDocuments(6),
  ...familyDocuments,
  ...personalTiesDocuments,
  ...youngAdultDocuments,
  {
    id: 'protection-order',
    label: 'Ordonnance de protection',
    detail: 'Rendue par le juge aux affaires familiales.',
    when: [PROTECTION_ORDER],
  },
  {
    id: 'exceptional-grounds-proof',
    label: 'Preuves de votre situation',
    detail:
      'Circonstances humanitaires, durée de présence en France, emplois passés, qualification, services rendus dans la vie associative, culturelle ou sportive…',
    when: [EXCEPTIONAL],
  },
  ...multiYearDocuments,
  {
    ...nonPolygamyStatement,
    unless: [PROTECTION_ORDER, { ...PARENT, ...FIRST_CARD }, { ...SPOUSE, request: ['renewal'] }],
  },
  republicPledge,
  {
    ...medicalCertificate,
    when: [PERSONAL_TIES, REUNIFICATION, EXCEPTIONAL, SPOUSE, { ...BORN_IN_FRANCE, ...FIRST_CARD }],
    unless: [{ ...SPOUSE, request: ['renewal'] }],
  },
  { ...taxStamp, unless: [PROTECTION_ORDER] },
];
