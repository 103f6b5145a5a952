import type { Language } from '@parvis/contract/primitives';

export type Dictionary<Strings> = Record<Language, Strings>;

/** `fr` is the reference: `en` must have the same keys and parameters. */
export function defineDictionary<Strings>(fr: Strings, en: NoInfer<Strings>): Dictionary<Strings> {
  return { fr, en };
}
