import type { Question, RequiredDocument } from '@parvis/contract/procedures/schema';

export const incomeQuestion: Question = {
  id: 'income',
  label: 'Quelle est votre situation principale ?',
  options: [
    { id: 'employee', label: 'Salarié', summary: 'Salarié' },
    { id: 'student', label: 'Lycéen ou étudiant', summary: 'Études' },
    { id: 'jobseeker', label: 'Demandeur d’emploi', summary: 'Demandeur d’emploi' },
    { id: 'trainee', label: 'En formation professionnelle', summary: 'En formation' },
    { id: 'micro_entrepreneur', label: 'Micro-entrepreneur', summary: 'Micro-entrepreneur' },
    {
      id: 'business_owner',
      label: 'Artisan, commerçant, agriculteur ou gérant',
      summary: 'Chef d’entreprise',
    },
    { id: 'liberal', label: 'Profession libérale', summary: 'Profession libérale' },
    { id: 'retired', label: 'À la retraite', summary: 'Retraite' },
    { id: 'benefits', label: 'Je vis de prestations sociales', summary: 'Prestations sociales' },
    {
      id: 'disability',
      label: 'Je perçois une aide pour handicap ou invalidité',
      summary: 'Handicap ou invalidité',
    },
    { id: 'dependant', label: 'À la charge d’un proche', summary: 'À charge d’un proche' },
  ],
};

export const incomeDocuments: RequiredDocument[] = [
  {
    id: 'tax-notices',
    label: 'Avis d’imposition des 3 dernières années',
    detail: 'Ou de non-imposition.',
    unless: [{ income: ['micro_entrepreneur'] }],
  },
  {
    id: 'tax-statement',
    label: 'Bordereau de situation fiscale P 237',
    detail: 'De moins de 3 mois, et portant sur les 3 dernières années.',
    url: 'https://www.impots.gouv.fr/portail/particulier/questions/jai-besoin-dun-bordereau-de-situation-fiscale-comment-lobtenir',
    unless: [{ income: ['micro_entrepreneur'] }],
  },
  {
    id: 'income-proof',
    label: 'Justificatifs de ressources',
    detail: 'Ils dépendent de votre situation professionnelle.',
    unless: [{ income: incomeQuestion.options.map(({ id }) => id) }],
  },
  {
    id: 'employment-contract',
    label: 'Contrat de travail en cours',
    detail: 'Avec le salaire, la date d’entrée et l’emploi occupé.',
    when: [{ income: ['employee'] }],
  },
  {
    id: 'recent-payslips',
    label: '3 derniers bulletins de salaire',
    when: [{ income: ['employee'] }],
  },
  {
    id: 'year-end-payslips',
    label: 'Bulletins de novembre et décembre',
    detail: 'Pour chacune des 3 dernières années.',
    when: [{ income: ['employee'] }],
  },
  {
    id: 'work-certificates',
    label: 'Certificats de travail',
    detail: 'Si possible des 3 dernières années. Ou votre relevé de carrière.',
    when: [{ income: ['employee'] }],
  },
  {
    id: 'enrolment',
    label: 'Certificat de scolarité',
    detail: 'Ou votre carte d’étudiant de l’année en cours.',
    when: [{ income: ['student'] }],
  },
  {
    id: 'diplomas',
    label: 'Diplômes du supérieur obtenus en France',
    when: [{ income: ['student'] }],
  },
  {
    id: 'student-income-proof',
    label: 'Justificatifs de vos ressources d’étudiant',
    detail:
      'Bourse : attestation du montant. Aide de vos parents : leur pièce d’identité et leur dernier avis d’imposition recto verso, et la preuve des versements s’ils vivent à l’étranger. Contractuel de l’enseignement : vos contrats, si possible sur 3 ans.',
    when: [{ income: ['student'] }],
  },
  {
    id: 'jobseeker-registration',
    label: 'Inscription à France Travail',
    when: [{ income: ['jobseeker'] }],
  },
  {
    id: 'unemployment-payments',
    label: '3 derniers relevés d’indemnités',
    when: [{ income: ['jobseeker'] }],
  },
  {
    id: 'training-certificate',
    label: 'Attestation de l’organisme de formation',
    detail: 'Avec les dates de début et de fin du stage.',
    when: [{ income: ['trainee'] }],
  },
  {
    id: 'training-payslip',
    label: 'Dernier bulletin de rémunération',
    when: [{ income: ['trainee'] }],
  },
  {
    id: 'work-history',
    label: 'Justificatifs de vos emplois passés',
    detail: 'Si possible des 3 dernières années. Ou votre relevé de carrière.',
    when: [{ income: ['jobseeker'] }],
  },
  {
    id: 'trainee-work-history',
    label: 'Justificatifs de vos emplois passés',
    detail: 'Si vous avez déjà travaillé, de préférence sur 3 ans. Ou votre relevé de carrière.',
    when: [{ income: ['trainee'] }],
  },
  {
    id: 'business-registration',
    label: 'Extrait d’immatriculation',
    detail: 'Au registre du commerce ou des métiers.',
    when: [{ income: ['micro_entrepreneur', 'business_owner'] }],
  },
  {
    id: 'urssaf-returns',
    label: 'Déclarations Urssaf des 12 derniers mois',
    when: [{ income: ['micro_entrepreneur'] }],
  },
  {
    id: 'accountant-certificate',
    label: 'Attestation comptable',
    detail: 'Elle indique les revenus de votre activité.',
    when: [{ income: ['business_owner'] }],
  },
  {
    id: 'company-tax-statement',
    label: 'Bordereau fiscal de la société',
    detail: 'Celle dont vous êtes gérant ou actionnaire.',
    when: [{ income: ['business_owner'] }],
  },
  {
    id: 'professional-registration',
    label: 'Inscription à votre ordre professionnel',
    when: [{ income: ['liberal'] }],
  },
  {
    id: 'three-year-income-proof',
    label: 'Ressources des 3 dernières années',
    detail: 'Ou votre relevé de carrière.',
    when: [{ income: ['micro_entrepreneur', 'liberal'] }],
  },
  { id: 'pension-certificate', label: 'Titre de pension', when: [{ income: ['retired'] }] },
  {
    id: 'last-payment-statement',
    label: 'Dernier relevé de versement',
    detail: 'De votre pension ou de vos allocations.',
    when: [{ income: ['retired', 'benefits', 'disability'] }],
  },
  { id: 'mobility-card', label: 'Carte mobilité inclusion', when: [{ income: ['disability'] }] },
  {
    id: 'disability-decision',
    label: 'Décision sur votre taux d’invalidité',
    detail:
      'Celle de la Commission des droits et de l’autonomie, encore valide. Joignez au besoin votre attestation de travail en structure protégée.',
    when: [{ income: ['disability'] }],
  },
  {
    id: 'sponsor-income-proof',
    label: 'Ressources du proche qui vous prend en charge',
    detail:
      'Pour vos parents, ajoutez leur carte d’identité ou leur titre de séjour, copié recto verso.',
    when: [{ income: ['dependant'] }],
  },
];
