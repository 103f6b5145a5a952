import { defineDictionary } from './dictionary';

export const onboardingStrings = defineDictionary(
  {
    title: 'Bienvenue sur Parvis',
    subtitle: 'Vos démarches et les alertes de votre département, sans compte.',
    step: (index: number, count: number) => `Étape ${index} sur ${count}`,
    skip: 'Plus tard',
    notifications: {
      title: 'Recevez les alertes',
      text: 'Crue, neige, route coupée : la préfecture vous prévient. Parvis vous rappelle aussi quand un papier va expirer.',
      allow: 'Autoriser les notifications',
      promise: 'Aucune publicité. Vous choisissez les types d’alertes dans les réglages.',
    },
    location: {
      title: 'Trouvez le plus proche',
      text: 'Avec votre position, Parvis classe les guichets et les centres de secours par distance.',
      allow: 'Autoriser la localisation',
      promise: 'Votre position ne quitte ce téléphone que si vous la joignez à un signalement.',
    },
  },
  {
    title: 'Welcome to Parvis',
    subtitle: 'Your procedures and your department’s alerts, with no account.',
    step: (index, count) => `Step ${index} of ${count}`,
    skip: 'Not now',
    notifications: {
      title: 'Get the alerts',
      text: 'Floods, snow, closed roads: the prefecture warns you. Parvis also reminds you when a document is about to expire.',
      allow: 'Allow notifications',
      promise: 'No advertising. You choose the kinds of alert in Settings.',
    },
    location: {
      title: 'Find the nearest',
      text: 'With your location, Parvis sorts offices and emergency centres by distance.',
      allow: 'Allow location',
      promise: 'Your location leaves this phone only if you attach it to a report.',
    },
  },
);
