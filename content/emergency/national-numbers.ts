import type { ContactKind } from '@parvis/contract/emergency/constants';
import type { Language } from '@parvis/contract/primitives';

export interface NationalNumber {
  phone: string;
  kind: ContactKind;
  /** `sms` numbers take no voice call. */
  channel: 'voice' | 'sms';
  texts: Record<Language, { name: string; detail: string }>;
}

type Texts = [name: string, detail: string];

function defineNumber(
  phone: string,
  fr: Texts,
  en: Texts,
  { kind = 'useful', channel = 'voice' }: Partial<Pick<NationalNumber, 'kind' | 'channel'>> = {},
): NationalNumber {
  const texts = { fr: { name: fr[0], detail: fr[1] }, en: { name: en[0], detail: en[1] } };
  return { phone, kind, channel, texts };
}

export const EUROPEAN_NUMBER = defineNumber(
  '112',
  ['Numéro d’urgence européen', 'Toute urgence, 24 h sur 24'],
  ['European emergency number', 'Any emergency, 24 hours a day'],
);

export const PRIMARY_NUMBERS = [
  defineNumber(
    '15',
    ['Samu', 'Urgence médicale, 24 h sur 24'],
    ['Medical', 'Samu ambulance service, 24 hours a day'],
    { kind: 'medical' },
  ),
  defineNumber(
    '17',
    ['Police', 'Agression, vol, trouble à l’ordre public, accident de la route'],
    ['Police', 'Assault, theft, public disorder, road accident'],
    { kind: 'police' },
  ),
  defineNumber(
    '18',
    ['Pompiers', 'Incendie, accident, noyade, inondation, personne en péril'],
    ['Fire', 'Fire, accident, drowning, flood, person in danger'],
    { kind: 'fire' },
  ),
  defineNumber(
    '114',
    ['Par SMS', 'Si vous n’entendez pas ou ne pouvez pas parler, 24 h sur 24'],
    ['By SMS', 'If you cannot hear or cannot speak, 24 hours a day'],
    { channel: 'sms' },
  ),
];

const HELPLINES = [
  defineNumber(
    '3919',
    ['Violences faites aux femmes', 'Écoute 24 h sur 24, hors urgence'],
    ['Violence against women', 'Non-urgent support, 24 hours a day'],
  ),
  defineNumber(
    '119',
    ['Enfance en danger', 'Enfant victime ou menacé, 24 h sur 24'],
    ['Child in danger', 'A child harmed or at risk, 24 hours a day'],
  ),
  defineNumber(
    '3114',
    ['Prévention du suicide', 'Pour vous ou un proche, 24 h sur 24'],
    ['Suicide prevention', 'For you or someone close, 24 hours a day'],
  ),
  defineNumber(
    '01 45 42 59 59',
    ['Centres antipoison', 'Personne inconsciente : appelez le 15'],
    ['Poison centres', 'If unconscious, call 15'],
    { kind: 'poison' },
  ),
  defineNumber(
    '115',
    ['Samu social', 'Personnes sans abri, 24 h sur 24'],
    ['Emergency shelter', 'For homeless people, 24 hours a day'],
  ),
  defineNumber(
    '116 006',
    ['Aide aux victimes', 'Tous les jours, de 9 h à 20 h'],
    ['Victim support', 'Every day, 09:00 to 20:00'],
  ),
  defineNumber(
    '3018',
    ['Harcèlement scolaire ou en ligne', 'Tous les jours, de 9 h à 23 h'],
    ['Bullying at school or online', 'Every day, 09:00 to 23:00'],
  ),
  defineNumber(
    '3133',
    ['Maltraitance', 'Personnes âgées ou handicapées, tous les jours de 9 h à 20 h'],
    ['Abuse', 'Elderly or disabled people, every day 09:00 to 20:00'],
  ),
  defineNumber(
    '116 000',
    ['Enfants disparus', 'Pour les familles, 24 h sur 24'],
    ['Missing children', 'For families, 24 hours a day'],
  ),
  defineNumber(
    '116 111',
    ['Enfance en danger en Europe', 'L’équivalent européen du 119'],
    ['Child helpline in Europe', 'The European equivalent of 119'],
  ),
];

const SPECIALISED_RESCUE_NUMBERS = [
  defineNumber(
    '3117',
    ['Agression dans les transports', 'Victime ou témoin, 24 h sur 24. Par SMS : 31177'],
    ['Assault on public transport', 'Victim or witness, 24 hours a day. By SMS: 31177'],
  ),
  defineNumber(
    '196',
    ['Secours en mer', 'Depuis le littoral. En mer : canal 16 de la VHF'],
    ['Sea rescue', 'From the shore. At sea: VHF channel 16'],
  ),
  defineNumber(
    '191',
    ['Secours aéronautiques', 'Aéronef en détresse, accidenté ou disparu'],
    ['Air rescue', 'An aircraft in distress, crashed or missing'],
  ),
  defineNumber(
    '0800 121 123',
    ['Secours spéléo', 'Appelez d’abord le 112 ou le 18'],
    ['Cave rescue', 'Call 112 or 18 first'],
  ),
  defineNumber(
    '197',
    ['Alerte attentat', 'Pour témoigner, seulement quand l’alerte est déclenchée'],
    ['Terrorist attack alert', 'For witnesses, only while an alert is in force'],
  ),
];

const INFORMATION_NUMBERS = [
  defineNumber(
    '3939',
    ['Allô Service Public', 'Questions administratives, au prix d’un appel'],
    ['Allô Service Public', 'Administrative questions, at your usual call rate'],
  ),
  defineNumber(
    '3400',
    ['France Titres', 'Carte grise, permis, identité, au prix d’un appel local'],
    ['France Titres', 'Registration, licence, identity, at the local call rate'],
  ),
  defineNumber(
    '0805 805 817',
    ['Info Escroqueries', 'Du lundi au vendredi, de 9 h à 18 h 30'],
    ['Scam advice', 'Monday to Friday, 09:00 to 18:30'],
  ),
  defineNumber(
    '0800 06 66 66',
    ['Canicule info service', 'En cas de fortes chaleurs, de 9 h à 19 h'],
    ['Heatwave advice', 'During hot weather, 09:00 to 19:00'],
  ),
];

export const NUMBER_GROUPS = [
  { id: 'helplines', numbers: HELPLINES },
  { id: 'rescue', numbers: SPECIALISED_RESCUE_NUMBERS },
  { id: 'information', numbers: INFORMATION_NUMBERS },
] as const;
