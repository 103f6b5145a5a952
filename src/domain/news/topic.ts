import type { NewsItem } from '@parvis/contract/news/schema';
import { normalizeText } from '@parvis/contract/text';

/** Word stems of a normalised French title. The first topic that matches wins. */
const TOPIC_PATTERNS = [
  ['scam', /\b(arnaque|cyber|fraud|escro|piratage)/],
  ['fire', /\b(incendie|pompier|feux? de)/],
  ['flood', /\b(crues?\b|inond|pluie|orage|digue)/],
  ['road', /\b(route|routi|volant|conduite|conduct|voiture|vehicule|circulation)/],
  ['winter', /\b(neige|verglas|froid|avalanche|hiver)/],
  ['health', /\b(sante|secours|canicule|monoxyde|vaccin)/],
  ['papers', /\b(passeport|identite|sejour|demarche|permis|guichet)/],
  ['election', /\b(election|electoral|vote|scrutin)/],
  ['safety', /\b(securite|police|gendarm|urgence|alerte|risque)/],
] as const;

export type NewsTopic = (typeof TOPIC_PATTERNS)[number][0] | NewsItem['scope'];

/** Chooses the cover of an article without an image. Defaults to the article's scope. */
export function getArticleTopic({ title, scope }: NewsItem): NewsTopic {
  const normalizedTitle = normalizeText(title);
  return TOPIC_PATTERNS.find(([, pattern]) => pattern.test(normalizedTitle))?.[0] ?? scope;
}
