import { defineDictionary } from './dictionary';

export const departmentStrings = defineDictionary(
  {
    title: 'Votre département',
    search: 'Nom ou numéro',
    pilot: 'Département pilote',
    comingSoon: 'Bientôt',
    noMatchTitle: 'Aucun département trouvé',
    noMatchText: 'Essayez avec son numéro, par exemple 38.',
  },
  {
    title: 'Your department',
    search: 'Name or number',
    pilot: 'Pilot department',
    comingSoon: 'Coming soon',
    noMatchTitle: 'No department found',
    noMatchText: 'Try its number, such as 38.',
  },
);
