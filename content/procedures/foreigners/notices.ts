import type { Notice } from '@parvis/contract/procedures/schema';

export const pendingChangeNotice: Notice = {
  text: 'Un décret a changé certaines règles le 30 octobre 2026, dont les délais de réponse de la préfecture et le renouvellement des autorisations de travail. La page officielle est en cours de mise à jour : consultez-la avant votre dépôt.',
};

export const lateRequestNotice: Notice = {
  text: 'Une demande en retard coûte 180 € de plus, sauf force majeure ou visa encore valide.',
};

export const translationNotice: Notice = {
  text: 'Faites traduire par un traducteur agréé tout acte d’état civil en langue étrangère. Une légalisation ou une apostille est parfois exigée aussi.',
};

export const nationalityRulesNotice: Notice = {
  text: 'Les Européens, les Algériens et les citoyens d’un pays lié à la France par un accord migratoire suivent d’autres règles.',
};
