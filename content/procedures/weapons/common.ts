import type {
  Notice,
  OnlineOption,
  RequiredDocument,
  Step,
} from '@parvis/contract/procedures/schema';

const SIA_URL = 'https://sia.detenteurs.interieur.gouv.fr/';

export const siaOnlineOption: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Ouvrir mon compte SIA',
  url: SIA_URL,
};

export const siaAccount: RequiredDocument = {
  id: 'sia-account',
  label: 'Compte SIA',
  detail: 'Votre espace dans le système d’information sur les armes',
  url: SIA_URL,
};

export const identityDocument: RequiredDocument = {
  id: 'identity',
  label: 'Pièce d’identité',
  detail: 'En cours de validité',
  vaultTypes: ['id_card', 'passport', 'residence_permit'],
};

export const collectorCard: RequiredDocument = {
  id: 'collector-card',
  label: 'Copie de la carte de collectionneur',
  detail: 'En cours de validité',
};

export const medicalCertificate: RequiredDocument = {
  id: 'medical-certificate',
  label: 'Certificat médical',
  detail:
    'De moins d’un mois. Il atteste que votre santé physique et psychique permet de détenir une arme de catégorie C',
};

export const purchaseConfirmationStep: Step = {
  title: 'Confirmez l’achat dans le SIA',
  detail:
    'L’arme apparaît dans votre râtelier numérique. Sans action de votre part, l’achat est validé après 5 jours.',
};

export const eligibilityNotice: Notice = {
  text: 'Une inscription au fichier des interdits d’armes (Finiada), certaines condamnations ou un comportement dangereux empêchent de détenir une arme.',
};
