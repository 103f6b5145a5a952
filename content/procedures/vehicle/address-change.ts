import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import { addressProof, hostDocuments, identityDocument, mandate } from './documents';
import { mandateForm } from './forms';
import { professionalDirectoryLink } from './links';
import { noCounterNotice } from './notices';
import { filerQuestion, isFiledByProfessional } from './questions';
import { archiveStep, deliveryStep, professionalStep } from './steps';

const plateQuestion: Question = {
  id: 'plate',
  label: 'Quel est le format de vos plaques ?',
  options: [
    { id: 'current', label: 'AB-123-CD', summary: 'Plaques AB-123-CD' },
    { id: 'legacy', label: '123 AB 01', summary: 'Anciennes plaques' },
  ],
};

const changeCountQuestion: Question = {
  id: 'changeCount',
  label: 'Combien de fois avez-vous déjà changé l’adresse de cette carte grise ?',
  options: [
    { id: 'under_three', label: 'Jamais, une fois ou deux fois', summary: '1er à 3e changement' },
    { id: 'three', label: 'Trois fois', summary: '4e changement' },
  ],
  when: [{ plate: ['current'] }],
};

const newCertificateConditions: Condition[] = [{ plate: ['legacy'] }, { changeCount: ['three'] }];

export const addressChange: Procedure = {
  id: 'vehicle-registration-address-change',
  category: 'vehicle',
  title: 'Changer l’adresse de la carte grise',
  summary: 'Après un déménagement, déclarez votre nouvelle adresse pour votre véhicule.',
  icon: 'home',
  keywords: [
    'changer d’adresse',
    'changement d’adresse',
    'déménagement',
    'j’ai déménagé',
    'certificat d’immatriculation',
    'étiquette',
    'voiture',
    'moto',
    'change address',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 1 mois'],
  timing: 'Vous avez 1 mois après le déménagement. Au-delà, vous risquez une amende de 135 €.',
  fees: [
    {
      amountEur: 2.76,
      detail: 'Une nouvelle carte grise vous est envoyée. Un professionnel ajoute ses frais.',
      when: newCertificateConditions,
    },
    {
      amountEur: 0,
      detail: 'Les 3 premiers changements sont gratuits. Un professionnel facture son service.',
      when: [{ changeCount: ['under_three'] }],
    },
    {
      amountEur: null,
      detail:
        'Gratuit pour les 3 premiers changements. 2,76 € au 4e, ou avec des plaques du type 123 AB 01.',
    },
  ],
  questions: [plateQuestion, changeCountQuestion, housingQuestion, filerQuestion],
  requiredDocs: [
    { id: 'registration-certificate', label: 'Carte grise' },
    identityDocument,
    { ...addressProof, label: 'Justificatif du nouveau domicile' },
    ...hostDocuments,
    mandate,
  ],
  steps: [
    {
      title: 'Déclarez votre nouvelle adresse',
      detail:
        'Connectez-vous au site de l’ANTS avec FranceConnect, France Identité ou un compte ANTS. Gardez une photo de vos pièces : elles sont demandées en cas de vérification.',
      unless: [isFiledByProfessional],
    },
    professionalStep,
    {
      title: 'Collez l’étiquette sur la carte grise',
      detail: 'Elle porte votre nouvelle adresse et arrive par courrier simple, sans suivi.',
      unless: newCertificateConditions,
    },
    { ...deliveryStep, when: newCertificateConditions },
    { ...archiveStep, when: newCertificateConditions },
  ],
  notices: [
    {
      text: 'En leasing ou en location longue durée, c’est l’organisme propriétaire qui fait la démarche : contactez-le.',
    },
    noCounterNotice,
  ],
  forms: [mandateForm],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Changer l’adresse',
      url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/modifier-l-adresse-sur-votre-certificat-d-immatriculation',
      unless: [isFiledByProfessional],
    },
    professionalDirectoryLink,
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Retour en France après avoir vécu à l’étranger. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F12118',
    updatedOn: '2026-03-06',
  },
};
