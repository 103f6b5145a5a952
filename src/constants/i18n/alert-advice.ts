import type { AlertTopic } from '../../domain/alerts/alert-topic';
import { defineDictionary } from './dictionary';

export const alertAdviceStrings = defineDictionary<Record<AlertTopic, string[]>>(
  {
    road: [
      'Reportez votre trajet si vous le pouvez.',
      'Respectez les déviations. Ne contournez jamais une barrière.',
      'Ralentissez, gardez vos distances et laissez passer les secours.',
      'En cas d’arrêt, mettez votre gilet et placez-vous derrière la glissière.',
    ],
    weather: [
      'Limitez vos déplacements et restez à l’abri.',
      'Éloignez-vous des cours d’eau et des arbres.',
      'Gardez à portée de main eau, lampe, radio et téléphone chargé.',
      'Prenez des nouvelles des personnes isolées.',
    ],
    civil: [
      'Au son de la sirène, entrez dans le bâtiment le plus proche.',
      'Fermez portes et fenêtres, puis coupez la ventilation.',
      'N’allez pas chercher vos enfants : l’école les protège.',
      'Écoutez la radio locale et ne téléphonez qu’en cas d’urgence.',
    ],
    public: [
      'Éloignez-vous de la zone. Sinon, enfermez-vous et coupez le son du téléphone.',
      'Une fois à l’abri, appelez le 17 ou le 112, ou écrivez au 114.',
      'Suivez les ordres des forces de l’ordre.',
      'Ne relayez que les informations officielles.',
    ],
    flood: [
      'Montez à l’étage ou sur un point haut. Ne descendez ni à la cave ni au parking.',
      'Ne vous engagez jamais sur une route inondée, ni à pied ni en voiture.',
      'Coupez le gaz et l’électricité si vous le pouvez sans danger.',
      'Éloignez-vous des berges et des ponts.',
      'N’allez pas chercher vos enfants : l’école les protège.',
    ],
    snow: [
      'Ne prenez la route qu’en cas de nécessité, avec pneus hiver ou chaînes.',
      'Emportez eau, couverture et téléphone chargé.',
      'Ne touchez pas aux fils électriques tombés au sol.',
      'N’utilisez jamais un groupe électrogène à l’intérieur.',
    ],
    wind: [
      'Restez à l’abri et fermez portes et volets.',
      'Rentrez ou attachez ce qui peut s’envoler.',
      'N’allez pas en forêt et ne montez pas sur un toit.',
      'Ne touchez pas aux fils électriques tombés au sol.',
    ],
    storm: [
      'Abritez-vous dans un bâtiment en dur, jamais sous un arbre.',
      'Éloignez-vous des crêtes et des cours d’eau.',
      'Évitez d’utiliser les appareils branchés sur le secteur.',
      'Ne vous engagez pas sur une route inondée.',
    ],
    heat: [
      'Buvez de l’eau régulièrement, sans attendre d’avoir soif.',
      'Restez au frais. Fermez les volets le jour et aérez la nuit.',
      'Ne laissez jamais un enfant dans une voiture.',
      'Prenez des nouvelles de vos proches. En cas de malaise, appelez le 15.',
    ],
    fire: [
      'Si vous voyez un départ de feu, appelez le 18 ou le 112.',
      'Abritez-vous dans un bâtiment en dur, pas dans une voiture.',
      'Fermez volets et fenêtres, et bouchez les aérations avec des linges humides.',
      'N’évacuez que sur ordre des secours.',
    ],
  },
  {
    road: [
      'Postpone your journey if you can.',
      'Follow the diversions. Never drive around a barrier.',
      'Slow down, keep your distance and let emergency vehicles pass.',
      'If you have to stop, put on your safety vest and stand behind the crash barrier.',
    ],
    weather: [
      'Limit your travel and stay indoors.',
      'Keep away from rivers and trees.',
      'Keep water, a torch, a radio and a charged phone within reach.',
      'Check on people who live alone.',
    ],
    civil: [
      'When the siren sounds, go into the nearest building.',
      'Close doors and windows, then turn off the ventilation.',
      'Do not fetch your children: their school keeps them safe.',
      'Listen to local radio, and phone only in an emergency.',
    ],
    public: [
      'Leave the area. If you cannot, lock yourself in and silence your phone.',
      'Once you are safe, call 17 or 112, or text 114.',
      'Follow the orders of the police.',
      'Share only official information.',
    ],
    flood: [
      'Go upstairs or to high ground. Do not go down to a cellar or car park.',
      'Never walk or drive onto a flooded road.',
      'Turn off the gas and electricity if it is safe to do so.',
      'Keep away from riverbanks and bridges.',
      'Do not fetch your children: their school keeps them safe.',
    ],
    snow: [
      'Drive only if you must, with winter tyres or chains.',
      'Take water, a blanket and a charged phone.',
      'Do not touch fallen power lines.',
      'Never run a generator indoors.',
    ],
    wind: [
      'Stay indoors, and close doors and shutters.',
      'Bring in or tie down anything that can blow away.',
      'Stay out of forests and off roofs.',
      'Do not touch fallen power lines.',
    ],
    storm: [
      'Shelter in a solid building, never under a tree.',
      'Keep away from ridges and rivers.',
      'Avoid using appliances that are plugged in.',
      'Do not go onto a flooded road.',
    ],
    heat: [
      'Drink water regularly, before you feel thirsty.',
      'Stay cool. Close the shutters by day and air your home at night.',
      'Never leave a child in a car.',
      'Check on your relatives. If someone feels unwell, call 15.',
    ],
    fire: [
      'If you see a fire start, call 18 or 112.',
      'Shelter in a solid building, not in a car.',
      'Close shutters and windows, and block the vents with damp cloths.',
      'Evacuate only when the emergency services tell you to.',
    ],
  },
);
