import type { Step } from '@parvis/contract/procedures/schema';
import type { Application } from './application';
import { listFeeWaivers, requiresTaxStamp } from './fees';
import { allowsOnlineComplaint } from './links';

const appointmentStep: Step = {
  title: 'Prenez rendez-vous',
  detail:
    'Toute mairie équipée peut recevoir le dossier, où que vous habitiez. Beaucoup ne reçoivent que sur rendez-vous.',
};

const preApplicationStep: Step = {
  title: 'Faites la pré-demande en ligne',
  detail:
    'Sur le site de l’ANTS, elle remplace le formulaire du guichet et raccourcit le rendez-vous. Gardez son numéro ou son QR code.',
};

const taxStampStep: Step = {
  title: 'Achetez le timbre fiscal',
  detail:
    'À la fin de la pré-demande, sur timbres.impots.gouv.fr ou dans un bureau de tabac agréé.',
};

const SUBMISSION_STEPS: Record<Application['audience'], Step> = {
  adult: {
    title: 'Déposez le dossier en mairie',
    detail: 'Venez en personne, avec les originaux : vos empreintes sont relevées au guichet.',
  },
  minor: {
    title: 'Déposez le dossier avec l’enfant',
    detail:
      'L’enfant vient à tout âge, avec un parent ou un tuteur qui a l’autorité parentale. Apportez les originaux. Ni le livret de famille ni l’accord de l’autre parent ne sont exigés.',
  },
};

const trackingStep: Step = {
  title: 'Suivez la fabrication',
  detail:
    'Comptez plusieurs semaines, parfois plus avant l’été. Un SMS vous prévient si vous avez donné votre numéro de portable.',
};

const COLLECTION_TITLES = {
  passport: 'Retirez le passeport sous 3 mois',
  id_card: 'Retirez la carte sous 3 mois',
};

const COLLECTION_DETAILS = {
  adult: {
    passport:
      'En personne, à la mairie du dépôt. Après ce délai, il est détruit. Il est valable 10 ans.',
    id_card:
      'En personne, à la mairie du dépôt. Après ce délai, elle est détruite. Elle est valable 10 ans.',
  },
  minor: {
    passport:
      'Le parent ou le tuteur vient le chercher, avec l’enfant à partir de 12 ans. Après ce délai, il est détruit. Il est valable 5 ans.',
    id_card:
      'Le parent ou le tuteur vient la chercher, avec l’enfant à partir de 12 ans. Après ce délai, elle est détruite. Elle est valable 10 ans.',
  },
};

const RETURN_DETAILS = {
  passport: 'Rapportez l’ancien : vous ne le gardez que s’il porte un visa encore valide.',
  id_card: 'Rapportez l’ancienne carte.',
};

function createTheftReportStep(application: Application): Step {
  return {
    title: 'Déclarez le vol',
    detail: allowsOnlineComplaint(application)
      ? 'Au commissariat, à la gendarmerie ou, si l’auteur est inconnu, par une plainte en ligne. Gardez le récépissé pour la mairie.'
      : 'Rendez-vous au commissariat ou à la gendarmerie. Gardez le récépissé pour la mairie.',
  };
}

function createCollectionStep({ documentType, audience, reason }: Application): Step {
  const detail = COLLECTION_DETAILS[audience][documentType];
  return {
    title: COLLECTION_TITLES[documentType],
    detail: reason === 'renewal' ? `${detail} ${RETURN_DETAILS[documentType]}` : detail,
  };
}

export function listSteps(application: Application): Step[] {
  return [
    ...(application.reason === 'stolen' ? [createTheftReportStep(application)] : []),
    appointmentStep,
    preApplicationStep,
    ...(requiresTaxStamp(application)
      ? [{ ...taxStampStep, unless: listFeeWaivers(application) }]
      : []),
    SUBMISSION_STEPS[application.audience],
    trackingStep,
    createCollectionStep(application),
  ];
}
