import { bindWords } from '../../utils/bind-words';
import { defineDictionary } from './dictionary';

export const emergencyStrings = defineDictionary(
  {
    title: 'Urgences',
    nearestTitle: 'Les plus proches de vous',
    enableLocation: 'Activez la localisation pour joindre le centre le plus proche.',
    enablePosition: 'Activez la localisation pour donner votre position aux secours.',
    centresUnavailable:
      'Les centres du département n’ont pas pu être chargés. Les numéros nationaux restent joignables.',
    farFromCentres: 'Vous êtes loin de ces centres. Le 112 joint les secours là où vous êtes.',
    allCentres: 'Tous les centres de secours',
    localNumbersTitle: 'Pour votre département',
    groups: {
      helplines: 'Numéros utiles',
      rescue: 'Secours spécialisés',
      information: 'Renseignements',
    },
    viaNationalNumber: (phone: string) => `Appel par le ${phone}`,
    position: {
      title: 'Votre position',
      purpose: 'À dire aux secours',
      refreshHint: 'Actualise la position',
      accuracy: (distance: string) => `à ${distance} près`,
    },
    call: {
      confirm: (phone: string) => `Appeler le ${bindWords(phone)}`,
      confirmSms: (phone: string) => `Écrire au ${phone}`,
      noPublicLine: (phone: string) =>
        `Ce centre n’a pas de ligne publique : l’appel passe par le ${phone}.`,
      mayBeUnanswered: (phone: string) =>
        `Cette ligne peut rester sans réponse. En cas d’urgence, appelez le ${phone}.`,
      smsOnly: 'Ce numéro ne prend pas d’appel. Écrivez où vous êtes et ce qui se passe.',
      smsOnlyWithPosition:
        'Ce numéro ne prend pas d’appel. Le SMS indique votre position : ajoutez ce qui se passe.',
      smsBody: (position: string) => `Urgence. Ma position GPS : ${position}. `,
    },
    unsupported: {
      voice: 'Cet appareil ne peut pas appeler',
      sms: 'Cet appareil ne peut pas envoyer de SMS',
      text: 'Utilisez ce numéro depuis un autre téléphone.',
      copy: 'Copier le numéro',
      copied: 'Numéro copié',
      copyFailed: 'Le numéro n’a pas pu être copié.',
    },
    centres: {
      title: 'Centres de secours',
      search: 'Nom ou commune',
      all: 'Tous',
      kinds: {
        police: 'Police',
        fire: 'Pompiers',
        medical: 'Urgences',
        poison: 'Antipoison',
        useful: 'Autres',
      },
      emptyTitle: 'Aucun centre publié',
      emptyText: 'En cas d’urgence, le 112 répond 24 h sur 24.',
      noMatchTitle: 'Aucun centre trouvé',
      noMatchText: 'Essayez une commune voisine. En cas d’urgence, appelez le 112.',
    },
  },
  {
    title: 'Emergency',
    nearestTitle: 'Nearest to you',
    enableLocation: 'Enable location to reach the nearest centre.',
    enablePosition: 'Enable location to give your position to the emergency services.',
    centresUnavailable:
      'The department’s centres could not be loaded. The national numbers still work.',
    farFromCentres: 'You are far from these centres. 112 reaches help wherever you are.',
    allCentres: 'All emergency centres',
    localNumbersTitle: 'For your department',
    groups: { helplines: 'Useful numbers', rescue: 'Specialised rescue', information: 'Advice' },
    viaNationalNumber: (phone) => `Reached through ${phone}`,
    position: {
      title: 'Your position',
      purpose: 'To read aloud',
      refreshHint: 'Refreshes the position',
      accuracy: (distance) => `within ${distance}`,
    },
    call: {
      confirm: (phone) => `Call ${bindWords(phone)}`,
      confirmSms: (phone) => `Text ${phone}`,
      noPublicLine: (phone) => `This centre has no public line: the call goes to ${phone}.`,
      mayBeUnanswered: (phone) => `This line may go unanswered. In an emergency, call ${phone}.`,
      smsOnly: 'This number takes no calls. Write where you are and what is happening.',
      smsOnlyWithPosition:
        'This number takes no calls. The message gives your position: add what is happening.',
      smsBody: (position) => `Emergency. My GPS position: ${position}. `,
    },
    unsupported: {
      voice: 'This device cannot make calls',
      sms: 'This device cannot send an SMS',
      text: 'Use this number from another phone.',
      copy: 'Copy the number',
      copied: 'Number copied',
      copyFailed: 'The number could not be copied.',
    },
    centres: {
      title: 'Emergency centres',
      search: 'Name or town',
      all: 'All',
      kinds: {
        police: 'Police',
        fire: 'Fire',
        medical: 'Medical',
        poison: 'Poison',
        useful: 'Other',
      },
      emptyTitle: 'No centre is published',
      emptyText: 'In an emergency, 112 answers 24 hours a day.',
      noMatchTitle: 'No centre found',
      noMatchText: 'Try a nearby town. In an emergency, call 112.',
    },
  },
);
