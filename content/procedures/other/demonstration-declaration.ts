import type { Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';

export const demonstrationDeclaration: Procedure = {
  id: 'demonstration-declaration',
  category: 'other',
  title: 'Déclarer une manifestation',
  summary:
    'Un rassemblement ou un défilé sur la voie publique se déclare à l’avance, en mairie ou en préfecture.',
  icon: 'campaign',
  keywords: [
    'manif',
    'rassemblement',
    'défilé',
    'cortège',
    'voie publique',
    'événement',
    'demonstration',
    'protest',
    'march',
  ],
  channel: 'counter',
  highlights: ['Mairie, préfecture', '3 à 15 jours avant'],
  timing: 'Entre 15 et 3 jours francs avant l’événement.',
  fees: [],
  questions: [
    createYesNoQuestion(
      { id: 'procession', label: 'Les participants vont-ils se déplacer ?' },
      { yes: 'Défilé ou cortège', no: 'Rassemblement fixe' },
    ),
    createYesNoQuestion(
      {
        id: 'policeZone',
        label: 'La commune dépend-elle de la police nationale ?',
        help: 'C’est le cas des chefs-lieux de département et de certaines autres villes. Votre mairie peut vous le dire.',
      },
      { yes: 'Zone police', no: 'Hors zone police' },
    ),
  ],
  requiredDocs: [
    {
      id: 'declaration',
      label: 'Déclaration signée',
      detail:
        'Par au moins un organisateur. Elle donne l’objet, le lieu, la date, les heures de début et de fin, et le nombre de participants attendus.',
    },
    {
      id: 'association-details',
      label: 'Coordonnées de l’association',
      detail: 'Nom, adresse et téléphone, puis nom et adresse de son représentant légal.',
    },
    {
      id: 'organiser-list',
      label: 'Liste des organisateurs',
      detail: 'Nom, prénom, adresse, téléphone et e-mail de chacun.',
    },
    { id: 'route', label: 'Itinéraire', when: [{ procession: ['yes'] }] },
    { id: 'safety-plan', label: 'Description des mesures de sécurité' },
    {
      id: 'special-features',
      label: 'Particularités prévues',
      detail: 'Banderoles, sonorisation…',
    },
  ],
  steps: [
    {
      title: 'Préparez l’événement',
      detail:
        'L’administration vérifie la sécurité des personnes et des installations, vos assurances et la remise en état des lieux.',
    },
    {
      title: 'Adressez la déclaration',
      detail:
        'À la mairie de chaque commune concernée, ou à la préfecture là où la police nationale est compétente.',
      unless: [{ policeZone: ['yes', 'no'] }],
    },
    {
      title: 'Adressez la déclaration à la préfecture',
      detail:
        'Dans les Bouches-du-Rhône, à la préfecture de police. Pour toute commune traversée hors zone police, déclarez aussi en mairie.',
      when: [{ policeZone: ['yes'] }],
    },
    {
      title: 'Adressez la déclaration à la mairie',
      detail: 'À celle de chaque commune concernée.',
      when: [{ policeZone: ['no'] }],
    },
    {
      title: 'Gardez le récépissé',
      detail:
        'Il est délivré tout de suite. Le maire ou le préfet peut ensuite demander un autre horaire ou parcours, ou interdire l’événement s’il menace l’ordre public.',
    },
  ],
  notices: [
    {
      text: 'Organiser une manifestation non déclarée ou interdite, ou faire une déclaration incomplète ou inexacte, expose à 6 mois de prison et 7 500 € d’amende.',
    },
    { text: 'Les fêtes de village et autres usages locaux n’ont pas à être déclarés.' },
    { text: 'L’aide de l’administration (matériel, personnel) peut vous être facturée.' },
  ],
  forms: [],
  onlineOptions: [],
  officeServices: ['town_hall', 'prefecture'],
  omittedCases:
    'Manifestation à Paris (déclaration en ligne, au moins un mois avant), compétition sportive.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21899',
    updatedOn: '2024-09-03',
  },
};
