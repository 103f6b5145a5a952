import { defineDictionary } from './dictionary';

export const informationStrings = defineDictionary(
  {
    privacy: {
      headline: 'Pas de compte, pas de publicité, pas de mesure d’audience.',
      sections: [
        {
          title: 'Sur ce téléphone',
          text: 'Les photos, noms et numéros de vos papiers sont chiffrés et ne sont jamais envoyés. Leur type et leur date d’expiration, utiles aux rappels, ne sont pas chiffrés. Vos cases cochées et vos brouillons de formulaires ne sont pas envoyés non plus ; sur iPhone, ils font partie de la sauvegarde du téléphone.',
        },
        {
          title: 'Dossier par e-mail',
          text: 'Votre adresse et vos réponses servent à composer et envoyer le message. Le serveur n’en garde qu’une empreinte illisible et temporaire, pour limiter les abus.',
        },
        {
          title: 'Signalements',
          text: 'La description, le lieu et la photo sont transmis à la préfecture, sans votre nom, et gardés 90 jours sur le serveur. Un identifiant aléatoire permet à ce téléphone, et à lui seul, de les suivre.',
        },
        {
          title: 'Alertes',
          text: 'Si vous les autorisez, le serveur garde le jeton de notification de ce téléphone, votre département et les types d’alertes choisis.',
        },
        {
          title: 'Position et cartes',
          text: 'Les distances sont calculées sur le téléphone. Les cartes viennent de Google Maps, qui reçoit la zone affichée. Les images des articles viennent du site qui les publie.',
        },
        {
          title: 'Permis de conduire',
          text: 'Votre numéro NEPH et votre identité servent à interroger le fichier des permis, et ne sont pas conservés par le serveur. Le dernier numéro et le résultat restent sur ce téléphone.',
        },
        {
          title: 'Tout effacer',
          text: 'Dans les réglages, « Supprimer toutes mes données » efface ce que Parvis garde sur ce téléphone.',
        },
      ],
    },
    accessibility: {
      headline: 'Parvis suit les réglages d’accessibilité de votre téléphone.',
      sections: [
        {
          title: 'Lecture',
          text: 'Le texte grandit jusqu’à 200 %, sauf dans la barre d’onglets. Les contrastes atteignent le niveau AA, en clair comme en sombre, et la couleur n’est jamais la seule indication.',
        },
        {
          title: 'Lecteurs d’écran',
          text: 'Chaque commande a un nom et un rôle. Les erreurs et les confirmations sont annoncées. Les animations s’arrêtent si vous les avez réduites.',
        },
        {
          title: 'Urgences',
          text: 'Le 114 reçoit les SMS des personnes sourdes, malentendantes ou aphasiques. Il figure en haut de l’écran Urgences.',
        },
        {
          title: 'Limites connues',
          text: 'Aucun audit de conformité n’a encore été mené. Les cartes et les PDF ne se lisent pas au lecteur d’écran : leurs informations sont aussi données en texte. Les démarches sont en français.',
        },
      ],
    },
    about: {
      headline: 'Le guichet de votre préfecture, dans votre poche.',
      sections: [
        {
          title: 'Démarches',
          text: 'Rédigées d’après Service-Public.gouv.fr (DILA, Licence Ouverte 2.0), données du 5 décembre 2026. La fiche officielle, liée à chaque démarche, fait foi.',
        },
        {
          title: 'Guichets et numéros',
          text: 'Annuaire de l’administration et numéros d’urgence : DILA, Licence Ouverte. Services d’urgences hospitaliers : © les contributeurs d’OpenStreetMap, ODbL.',
        },
        {
          title: 'Caractères et icônes',
          text: 'Plus Jakarta Sans (SIL Open Font License) et Material Icons (licence Apache 2.0).',
        },
      ],
    },
  },
  {
    privacy: {
      headline: 'No account, no advertising, no analytics.',
      sections: [
        {
          title: 'On this phone',
          text: 'The photos, labels and numbers of your papers are encrypted and never uploaded. Their type and expiry date, which reminders need, are not encrypted. Your ticks and form drafts are not uploaded either; on an iPhone they are part of the phone’s backup.',
        },
        {
          title: 'Forms by e-mail',
          text: 'Your address and answers are used to write and send the message. The server keeps only an unreadable, temporary fingerprint of them, to limit abuse.',
        },
        {
          title: 'Reports',
          text: 'The description, place and photo go to the prefecture, without your name, and stay on the server for 90 days. A random identifier lets this phone, and only this phone, follow them.',
        },
        {
          title: 'Alerts',
          text: 'If you allow them, the server keeps this phone’s notification token, your department and the kinds of alert you chose.',
        },
        {
          title: 'Location and maps',
          text: 'Distances are worked out on the phone. Maps come from Google Maps, which receives the area shown. Article images come from the site that publishes them.',
        },
        {
          title: 'Driving licence',
          text: 'Your NEPH number and identity are used to query the licence register, and the server does not keep them. The last number and the result stay on this phone.',
        },
        {
          title: 'Erasing everything',
          text: 'In Settings, “Delete all local data” erases what Parvis keeps on this phone.',
        },
      ],
    },
    accessibility: {
      headline: 'Parvis follows your phone’s accessibility settings.',
      sections: [
        {
          title: 'Reading',
          text: 'Text grows up to 200%, except in the tab bar. Contrast meets level AA in light and dark, and colour is never the only cue.',
        },
        {
          title: 'Screen readers',
          text: 'Every control has a name and a role. Errors and confirmations are announced. Animations stop if you have reduced motion.',
        },
        {
          title: 'Emergencies',
          text: '114 takes text messages from people who are deaf, hard of hearing or aphasic. It is at the top of the Emergency screen.',
        },
        {
          title: 'Known limits',
          text: 'No conformance audit has been carried out yet. Maps and PDFs cannot be read by a screen reader: their information is also given as text. Procedures are in French.',
        },
      ],
    },
    about: {
      headline: 'Your prefecture’s service counter, in your pocket.',
      sections: [
        {
          title: 'Procedures',
          text: 'Written from Service-Public.gouv.fr (DILA, Licence Ouverte 2.0), data of 5 December 2026. The official page, linked from each procedure, prevails.',
        },
        {
          title: 'Offices and numbers',
          text: 'Administration directory and emergency numbers: DILA, Licence Ouverte. Hospital emergency departments: © OpenStreetMap contributors, ODbL.',
        },
        {
          title: 'Type and icons',
          text: 'Plus Jakarta Sans (SIL Open Font License) and Material Icons (Apache License 2.0).',
        },
      ],
    },
  },
);
