import type { Step } from '@parvis/contract/procedures/schema';
import { isFiledByProfessional, isFromOutsideEu } from './questions';

export const taxClearanceStep: Step = {
  title: 'Obtenez le quitus fiscal',
  detail:
    'Envoyez par e-mail le formulaire 1993-PART-D-SD et vos justificatifs au service des impôts de votre département. Dans les départements 06, 44, 57, 59, 62, 67, 69 et 75, il se demande sur le site de l’ANTS, avec la carte grise.',
};

export const customsStep: Step = {
  title: 'Dédouanez le véhicule',
  detail:
    'Réglez les droits et taxes dans un bureau de douane, qui vous remet le certificat 846 A.',
  when: [isFromOutsideEu],
};

export const onlineApplicationStep: Step = {
  title: 'Faites la demande en ligne',
  detail:
    'Photographiez ou scannez vos pièces, connectez-vous au site de l’ANTS avec FranceConnect ou France Identité, puis payez par carte bancaire.',
  unless: [isFiledByProfessional],
};

export const professionalStep: Step = {
  title: 'Confiez le dossier au professionnel',
  detail:
    'Apportez-lui vos pièces et le mandat signé. Il fait la démarche pour vous et fixe librement le prix de ce service.',
  when: [isFiledByProfessional],
};

export const provisionalCertificateStep: Step = {
  title: 'Roulez avec le certificat provisoire',
  detail:
    'Vous l’obtenez à la fin de la demande. Une fois imprimé, il vaut 1 mois, en France seulement.',
};

export const deliveryStep: Step = {
  title: 'Recevez la carte grise',
  detail:
    'Elle arrive chez vous en lettre suivie, après quelques jours à plusieurs semaines. Vérifiez que vos nom et prénom sont sur la boîte aux lettres.',
};

export const archiveStep: Step = {
  title: 'Gardez l’ancienne carte grise',
  detail: 'Conservez-la 5 ans avant de la détruire.',
};
