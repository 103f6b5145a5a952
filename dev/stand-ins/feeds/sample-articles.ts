import type { CoverDesign } from './draw-cover';

export interface SampleArticle {
  slug: string;
  ageHours: number;
  title: string;
  paragraphs: string[];
  /** Without one, the app draws its own cover. */
  cover?: CoverDesign;
}

const DAY_HOURS = 24;

/** Invented for development, on the topics of real campaigns. */
export const NATIONAL_ARTICLES: SampleArticle[] = [
  {
    slug: 'neige-distances',
    ageHours: 1,
    title: 'Sur la neige, doublez vos distances',
    paragraphs: [
      'Pneus hiver, chaînes, vitesse : les bons réflexes avant de prendre la route.',
      'Sur une chaussée enneigée, il faut bien plus de place pour s’arrêter. Ralentissez, évitez les coups de frein et ne dépassez jamais un chasse-neige en action.',
      'Avant de partir, consultez l’état des routes et gardez dans le coffre une couverture, de l’eau et une lampe.',
    ],
    cover: { icon: 'directions-car', palette: 'winter' },
  },
  {
    slug: 'kit-urgence',
    ageHours: DAY_HOURS + 3,
    title: 'Préparez votre kit d’urgence pour 72 heures',
    paragraphs: [
      'De l’eau, une radio à piles, vos médicaments et une copie de vos papiers : un seul sac suffit pour attendre les secours.',
      'Rangez-le près de la porte et vérifiez son contenu une fois par an.',
    ],
    cover: { icon: 'backpack', palette: 'sunset' },
  },
  {
    slug: 'faux-sms',
    ageHours: 3 * DAY_HOURS,
    title: 'Faux SMS : reconnaître une arnaque',
    paragraphs: [
      'Colis bloqué, amende impayée, carte à renouveler : ne touchez pas le lien. En cas de doute, le service 17Cyber vous guide gratuitement, jour et nuit.',
    ],
  },
  {
    slug: 'fr-alert',
    ageHours: 5 * DAY_HOURS,
    title: 'FR-Alert : que faire quand votre téléphone sonne ?',
    paragraphs: [
      'En cas de danger grave, un message sonore arrive sur les téléphones de la zone, sans inscription. Lisez-le en entier et suivez ses consignes.',
    ],
    cover: { icon: 'cell-tower', palette: 'night' },
  },
  {
    slug: 'dernier-verre',
    ageHours: 9 * DAY_HOURS,
    title: 'Après la fête, qui vous ramène ?',
    paragraphs: [
      'Choisissez avant la soirée la personne qui ne boira pas, ou prévoyez de dormir sur place.',
    ],
    cover: { icon: 'local-taxi', palette: 'night' },
  },
  {
    slug: 'gestes-qui-sauvent',
    ageHours: 12 * DAY_HOURS,
    title: 'Deux heures pour apprendre les gestes qui sauvent',
    paragraphs: [
      'Alerter, masser, utiliser un défibrillateur : des séances courtes sont ouvertes à tous, près de chez vous.',
    ],
    cover: { icon: 'monitor-heart', palette: 'sunset' },
  },
  {
    slug: 'tranquillite-vacances',
    ageHours: 18 * DAY_HOURS,
    title: 'Vous partez ? Faites surveiller votre logement',
    paragraphs: [
      'Avec l’opération tranquillité vacances, policiers et gendarmes passent devant chez vous pendant votre absence. L’inscription est gratuite.',
    ],
    cover: { icon: 'house', palette: 'meadow' },
  },
  {
    slug: 'velo-visible',
    ageHours: 25 * DAY_HOURS,
    title: 'À vélo, la nuit, faites-vous voir',
    paragraphs: [
      'Un feu blanc devant, un feu rouge derrière et un gilet clair : les automobilistes vous repèrent de bien plus loin.',
    ],
    cover: { icon: 'directions-bike', palette: 'night' },
  },
  {
    slug: 'monoxyde',
    ageHours: 34 * DAY_HOURS,
    title: 'Chauffage : le monoxyde de carbone ne prévient pas',
    paragraphs: ['Faites vérifier votre chaudière et aérez dix minutes par jour, même en hiver.'],
  },
  {
    slug: 'espace-public',
    ageHours: 47 * DAY_HOURS,
    title: 'Harcèlement de rue : témoin, vous pouvez agir',
    paragraphs: [
      'Parlez à la victime, demandez de l’aide autour de vous et appelez le 17. Si vous ne pouvez pas parler, écrivez au 114.',
    ],
    cover: { icon: 'diversity-3', palette: 'sunset' },
  },
  {
    slug: 'pluies-intenses',
    ageHours: 66 * DAY_HOURS,
    title: 'Pluies intenses : ne prenez pas la voiture',
    paragraphs: [
      'Quelques dizaines de centimètres d’eau emportent un véhicule. Restez à l’abri, montez à l’étage et suivez Vigicrues.',
    ],
    cover: { icon: 'flood', palette: 'winter' },
  },
  {
    slug: 'journee-resilience',
    ageHours: 90 * DAY_HOURS,
    title: 'Connaissez-vous les risques de votre commune ?',
    paragraphs: [
      'Chaque automne, ateliers et exercices montrent comment réagir à une crue, un séisme ou un accident industriel.',
    ],
    cover: { icon: 'map', palette: 'meadow' },
  },
  {
    slug: 'vitesse-entre-amis',
    ageHours: 120 * DAY_HOURS,
    title: 'Au volant, vous n’avez rien à prouver',
    paragraphs: [
      'Huit personnes tuées sur dix sont des hommes. Lever le pied, c’est aussi protéger ses proches.',
    ],
  },
  {
    slug: 'pause-trajet',
    ageHours: 160 * DAY_HOURS,
    title: 'Long trajet : une pause toutes les deux heures',
    paragraphs: [
      'Paupières lourdes, nuque raide : arrêtez-vous dès les premiers signes de fatigue.',
    ],
    cover: { icon: 'local-cafe', palette: 'meadow' },
  },
  {
    slug: 'feux-de-foret',
    ageHours: 200 * DAY_HOURS,
    title: 'Feux de forêt : un mégot suffit',
    paragraphs: [
      'Neuf feux sur dix sont d’origine humaine. Ni barbecue ni cigarette près de la végétation, et débroussaillez autour de chez vous.',
    ],
    cover: { icon: 'local-fire-department', palette: 'sunset' },
  },
];

/** Invented for development. */
export const ISERE_ARTICLES: SampleArticle[] = [
  {
    slug: 'equipements-hiver',
    ageHours: 2,
    title: 'Vercors, Chartreuse, Oisans : équipez-vous avant de monter',
    paragraphs: [
      'Des contrôles ont lieu sur les routes des stations. Pneus hiver, chaînes ou chaussettes sont exigés dans les communes de montagne.',
      'Des panneaux signalent l’entrée et la sortie des zones concernées.',
    ],
    cover: { icon: 'ac-unit', palette: 'winter' },
  },
  {
    slug: 'rendez-vous-sejour',
    ageHours: DAY_HOURS + 5,
    title: 'Titres de séjour : de nouveaux rendez-vous à Grenoble',
    paragraphs: [
      'Des créneaux de retrait sont ajoutés chaque semaine. La réservation est gratuite.',
    ],
  },
  {
    slug: 'qualite-air',
    ageHours: 4 * DAY_HOURS,
    title: 'Qualité de l’air : les bons gestes dans la vallée',
    paragraphs: [
      'Lors d’un pic de pollution, évitez le chauffage d’appoint au bois et covoiturez.',
    ],
    cover: { icon: 'air', palette: 'meadow' },
  },
  {
    slug: 'avalanches',
    ageHours: 6 * DAY_HOURS,
    title: 'Hors-piste : lisez le bulletin d’avalanche',
    paragraphs: ['Ne partez jamais seul, et emportez un détecteur, une pelle et une sonde.'],
    cover: { icon: 'downhill-skiing', palette: 'winter' },
  },
  {
    slug: 'grand-froid',
    ageHours: 10 * DAY_HOURS,
    title: 'Grand froid : des places d’hébergement en plus',
    paragraphs: ['Si vous voyez une personne sans abri en difficulté, appelez le 115.'],
    cover: { icon: 'night-shelter', palette: 'night' },
  },
  {
    slug: 'exercice-sirenes',
    ageHours: 16 * DAY_HOURS,
    title: 'Exercice de sécurité civile au sud de Grenoble',
    paragraphs: ['Les sirènes ont retenti pour un essai. Merci aux habitants qui y ont pris part.'],
    cover: { icon: 'campaign', palette: 'sunset' },
  },
  {
    slug: 'point-numerique',
    ageHours: 24 * DAY_HOURS,
    title: 'Vienne : une aide pour vos démarches en ligne',
    paragraphs: ['Un médiateur vous accompagne à la sous-préfecture, sur rendez-vous.'],
    cover: { icon: 'computer', palette: 'meadow' },
  },
  {
    slug: 'digues',
    ageHours: 40 * DAY_HOURS,
    title: 'Crues de l’Isère : donnez votre avis sur les digues',
    paragraphs: ['Le dossier de l’enquête publique se consulte en mairie et en ligne.'],
  },
  {
    slug: 'pompiers-volontaires',
    ageHours: 58 * DAY_HOURS,
    title: 'Devenez sapeur-pompier volontaire',
    paragraphs: [
      'Les casernes du Nord-Isère et du Trièves recrutent, et assurent votre formation.',
    ],
    cover: { icon: 'fire-truck', palette: 'sunset' },
  },
  {
    slug: 'bilan-routier',
    ageHours: 85 * DAY_HOURS,
    title: 'Sécurité routière : les collégiens à l’atelier',
    paragraphs: ['À La Tour-du-Pin, des classes ont découvert les angles morts d’un poids lourd.'],
    cover: { icon: 'school', palette: 'meadow' },
  },
];
