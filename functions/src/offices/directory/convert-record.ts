import type { OpeningPeriod } from '@parvis/contract/offices/schema';
import { latitudeSchema, longitudeSchema, webUrlSchema } from '@parvis/contract/primitives';
import type { OfficeService } from '@parvis/contract/procedures/constants';
import { capitalizeText } from '@parvis/contract/text';
import { normalizePhone } from '../../shared/phone';
import { expandWeekdayRanges, type WeekdayRange } from '../hours';
import type { DirectoryEntry } from '../repository';
import { directoryRecordSchema, type DirectoryRecord } from './record-schema';

/** The directory does not say which town halls issue identity documents: the operator does. */
export const SERVICES_BY_TYPE = new Map<string, OfficeService[]>([
  ['prefecture', ['prefecture', 'residence_permits']],
  ['sous_pref', ['prefecture']],
  ['mairie', ['town_hall']],
  ['plateforme_naturalisation', ['naturalisation']],
  ['ofii', ['immigration']],
  ['commissariat_police', ['police']],
  ['gendarmerie', ['police']],
  ['point_accueil_numerique', ['digital_help']],
  ['france_services', ['digital_help']],
]);

const ACCESSIBILITY_LABELS = new Map([
  ['ACC', 'Accessible en fauteuil roulant'],
  ['DEM', 'Accessible sur demande'],
  ['NAC', 'Non accessible en fauteuil roulant'],
]);

type Address = DirectoryRecord['adresse'][number];

export type Conversion = { entry: DirectoryEntry; warnings: string[] } | { skipReason: string };

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return [...new Set(texts.filter(Boolean))].join(separator);
}

function hasCoordinates({ latitude, longitude }: Address): boolean {
  // An empty string converts to 0, which no French coordinate is exactly.
  return (
    Boolean(latitudeSchema.safeParse(Number(latitude)).data) &&
    Boolean(longitudeSchema.safeParse(Number(longitude)).data)
  );
}

function formatAddress(address: Address): string {
  const town = joinTexts([address.code_postal, address.nom_commune], ' ');
  return joinTexts([address.complement1, address.complement2, address.numero_voie, town], ', ');
}

function formatAccessibility({ accessibilite, note_accessibilite }: Address): string | null {
  const label = ACCESSIBILITY_LABELS.get(accessibilite) ?? accessibilite;
  return joinTexts([label, note_accessibilite].map(capitalizeText), '. ') || null;
}

function formatHoursNote(record: DirectoryRecord): string | null {
  const rangeNotes = (record.plage_ouverture ?? [])
    .filter(({ commentaire }) => commentaire)
    .map(({ nom_jour_debut, nom_jour_fin, commentaire }) => {
      return `${joinTexts([nom_jour_debut, nom_jour_fin], ' – ')}\u00A0: ${commentaire}`;
    });
  return joinTexts([...rangeNotes, record.commentaire_plage_ouverture], '\n') || null;
}

/** One unreadable range makes the whole week unknown: a missing day would read as closed. */
function convertHours(record: DirectoryRecord, warnings: string[]): OpeningPeriod[] {
  if (!record.plage_ouverture) {
    warnings.push('hours left unknown: invalid plage_ouverture');
    return [];
  }
  const ranges = record.plage_ouverture.map((range): WeekdayRange => {
    const timePairs: WeekdayRange['times'] = [
      [range.valeur_heure_debut_1, range.valeur_heure_fin_1],
      [range.valeur_heure_debut_2, range.valeur_heure_fin_2],
    ];
    return {
      firstDay: range.nom_jour_debut,
      lastDay: range.nom_jour_fin || range.nom_jour_debut,
      times: timePairs.filter((pair) => pair.some(Boolean)),
    };
  });
  try {
    return expandWeekdayRanges(ranges);
  } catch (error) {
    warnings.push(`hours left unknown: ${(error as Error).message}`);
    return [];
  }
}

function convertPhone({ telephone }: DirectoryRecord, warnings: string[]): string | null {
  if (!telephone) {
    warnings.push('phone left unknown: invalid telephone');
    return null;
  }
  const phone = telephone.map(({ valeur }) => normalizePhone(valeur)).find(Boolean) ?? null;
  const sourcePhone = telephone[0]?.valeur;
  if (!phone && sourcePhone) warnings.push(`phone left unknown: "${sourcePhone}" is not a number`);
  return phone;
}

/** Converts one record of the national directory, or says why it is not an office to list. */
export function convertRecord(input: unknown, departmentCode: string): Conversion {
  const { data: record, error } = directoryRecordSchema.safeParse(input);
  if (!record) return { skipReason: `invalid ${error.issues[0]?.path.join('.') || 'record'}` };

  const communeCode = record.code_insee_commune || record.pivot[0]?.code_insee_commune?.[0];
  const types = record.pivot.map(({ type_service_local }) => type_service_local);
  const services = [...new Set(types.flatMap((type) => SERVICES_BY_TYPE.get(type) ?? []))];
  const addresses = record.adresse.filter((item) => hasCoordinates(item) && formatAddress(item));
  const address = addresses.find((item) => item.type_adresse !== 'Adresse postale') ?? addresses[0];

  if (record.statut_de_diffusion === 'false') return { skipReason: 'not published' };
  if (!record.nom) return { skipReason: 'no name' };
  if (!communeCode) return { skipReason: 'no commune code' };
  if (!communeCode.startsWith(departmentCode)) {
    return { skipReason: `commune ${communeCode} is outside department ${departmentCode}` };
  }
  if (services.length === 0) {
    return { skipReason: `type "${types.join(', ')}" handles no procedure` };
  }
  if (!address) return { skipReason: 'no address with coordinates' };

  const warnings: string[] = [];
  const websiteUrls = record.site_internet?.map(
    ({ valeur }) => webUrlSchema.safeParse(valeur).data,
  );
  const entry: DirectoryEntry = {
    id: record.id,
    name: record.nom,
    address: formatAddress(address),
    lat: Number(address.latitude),
    lng: Number(address.longitude),
    services,
    hours: convertHours(record, warnings),
    hoursNote: formatHoursNote(record),
    accessibility: formatAccessibility(address),
    phone: convertPhone(record, warnings),
    websiteUrl: websiteUrls?.find(Boolean) ?? null,
  };
  return { entry, warnings };
}
