import { defineDictionary } from './dictionary';

export const locationStrings = defineDictionary(
  {
    enable: 'Activer la localisation',
    locating: 'Recherche de votre position…',
    unavailableTitle: 'Position introuvable.',
    unavailableText: 'Vérifiez que la localisation du téléphone est activée.',
    directions: 'Itinéraire',
    noMapApp: 'Aucune application de cartes n’est installée.',
  },
  {
    enable: 'Enable location',
    locating: 'Finding your position…',
    unavailableTitle: 'Position not found.',
    unavailableText: 'Check that location is turned on for this phone.',
    directions: 'Directions',
    noMapApp: 'No map app is installed.',
  },
);
