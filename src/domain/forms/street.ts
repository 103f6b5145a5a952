import type { StreetPart } from '@parvis/contract/forms/definition';
import { normalizeText } from '@parvis/contract/text';

const STREET_TYPES = new Set(
  (
    'allee allees av ave avenue bd bld boulevard carrefour chaussee chemin cite clos cour cours ' +
    'domaine esplanade faubourg hameau imp impasse lotissement mail montee parc parvis passage ' +
    'pl place promenade quai quartier residence rond-point route rte rue ruelle sente sentier ' +
    'square traverse venelle villa voie'
  )
    .split(' ')
    .map(normalizeText),
);

const NUMBER_PATTERN = /^(\d+(?:[-/]\d+)?) ?(bis|ter|quater|quinquies|[a-h])?(?:, ?| )(.+)$/i;

/** Splits `12 bis rue des Lilas`. Whatever is not recognised stays in `name`. */
export function splitStreet(street: string): Record<StreetPart, string> {
  const [, number = '', extension = '', rest = street] = NUMBER_PATTERN.exec(street) ?? [];
  const [firstWord = '', ...otherWords] = rest.split(' ');
  return otherWords.length > 0 && STREET_TYPES.has(normalizeText(firstWord))
    ? { number, extension, type: firstWord, name: otherWords.join(' ') }
    : { number, extension, type: '', name: rest };
}
