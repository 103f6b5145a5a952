import { defineDictionary } from './dictionary';

export const homeStrings = defineDictionary(
  {
    dayGreeting: 'Bonjour',
    eveningGreeting: 'Bonsoir',
    searchLabel: 'Rechercher une démarche',
    searchExample: 'Passeport, carte grise…',
    resume: 'À reprendre',
    tiles: {
      emergency: 'Urgences',
      procedures: 'Mes démarches',
      alerts: 'Alertes',
      reports: 'Vigilance citoyenne',
      vault: 'Mes papiers',
      licence: 'Mon permis',
      website: 'Site de la préfecture',
      news: 'Actualités',
      campaigns: 'Campagnes nationales',
    },
  },
  {
    dayGreeting: 'Hello',
    eveningGreeting: 'Good evening',
    searchLabel: 'Search for a procedure',
    searchExample: 'Passport, carte grise…',
    resume: 'In progress',
    tiles: {
      emergency: 'Emergency',
      procedures: 'My procedures',
      alerts: 'Alerts',
      reports: 'Citizen watch',
      vault: 'My papers',
      licence: 'My licence',
      website: 'Website',
      news: 'News',
      campaigns: 'National campaigns',
    },
  },
);
