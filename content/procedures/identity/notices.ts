import type { Notice } from '@parvis/contract/procedures/schema';
import { isFirstIdCard } from './application';
import type { Application } from './application';
import { createNoRecentDocumentCondition, createRecentDocumentCondition } from './questions';

/** A temporary rule, stated in the warning of F14807. */
const taxAssessmentNotice: Notice = {
  text: 'Pour le moment, l’avis d’imposition ou de non-imposition est refusé comme justificatif de domicile.',
};

const lossNotice: Notice = {
  text: 'La perte se déclare en mairie, avec la nouvelle demande. Si vous ne la déposez pas tout de suite, déclarez la perte à la police ou à la gendarmerie. Un titre déclaré perdu reste invalide, même retrouvé.',
};

const civilStatusNotice: Notice = {
  text: 'Après un changement d’état civil, faites la demande dans les 3 mois qui suivent la mise à jour de l’acte de naissance.',
};

const newCardFormatNotice: Notice = {
  text: 'Vous pouvez échanger une carte grand format sans attendre son expiration. Pour passer au nouveau format, la pré-demande est obligatoire.',
};

/** F18605 requires a birth certificate in cases where the procedure's own list has none. */
function createParentalAuthorityNotice(application: Application): Notice {
  return {
    text: 'Pour vérifier l’autorité parentale, la mairie peut demander un acte de naissance de l’enfant de moins de 3 mois, sauf si sa commune de naissance a dématérialisé son état civil.',
    when: isFirstIdCard(application) ? [createRecentDocumentCondition(application)] : undefined,
    unless: [createNoRecentDocumentCondition(application), { custody: ['guardian'] }],
  };
}

export function listNotices(application: Application): Notice[] {
  const { documentType, audience, reason } = application;
  const isAdultCardRenewal =
    documentType === 'id_card' && audience === 'adult' && reason === 'renewal';
  return [
    taxAssessmentNotice,
    ...(reason === 'lost' ? [lossNotice] : []),
    ...(isAdultCardRenewal ? [newCardFormatNotice] : []),
    ...(reason === 'renewal' ? [civilStatusNotice] : []),
    ...(audience === 'minor' ? [createParentalAuthorityNotice(application)] : []),
  ];
}
