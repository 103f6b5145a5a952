import { parseHours } from '../../functions/src/offices/hours';

/** An office as `GET offices` serves it. */
export function buildOffice(fields = {}) {
  return {
    id: 'prefecture',
    departmentCode: '38',
    name: 'Préfecture de l’Isère',
    address: 'Place de Verdun, Grenoble',
    lat: 45.18913,
    lng: 5.73174,
    services: ['prefecture'],
    hours: parseHours('mon-fri 08:30-12:30 14:00-16:00'),
    hoursNote: null,
    closedDates: ['2027-07-14'],
    accessibility: null,
    phone: '04 76 60 34 00',
    websiteUrl: null,
    bookingUrl: null,
    waitMinutes: null,
    waitUpdatedAt: null,
    ...fields,
  };
}

export function buildDirectoryAddress(fields = {}) {
  return {
    type_adresse: 'Adresse',
    numero_voie: '12 rue Mainssieux',
    code_postal: '38500',
    nom_commune: 'Voiron',
    latitude: '45.363',
    longitude: '5.59213',
    ...fields,
  };
}

export function buildDirectoryRange(fields = {}) {
  return {
    nom_jour_debut: 'Lundi',
    nom_jour_fin: 'Lundi',
    valeur_heure_debut_1: '08:30:00',
    valeur_heure_fin_1: '12:00:00',
    valeur_heure_debut_2: '',
    valeur_heure_fin_2: '',
    ...fields,
  };
}

/** A record of the directory API, which encodes each list as a JSON string. */
export function buildDirectoryRecord(fields = {}) {
  const record = {
    id: 'voiron',
    nom: 'Mairie - Voiron',
    code_insee_commune: '38563',
    statut_de_diffusion: 'true',
    pivot: [{ type_service_local: 'mairie', code_insee_commune: ['38563'] }],
    adresse: [buildDirectoryAddress()],
    plage_ouverture: [buildDirectoryRange()],
    telephone: [{ valeur: '04 76 67 27 37' }],
    ...fields,
  };
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );
}
