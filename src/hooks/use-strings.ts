import type { Language } from '@parvis/contract/primitives';
import { createContext, use } from 'react';
import type { Dictionary } from '../constants/i18n/dictionary';

export const LanguageContext = createContext<Language>('fr');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useStrings<Strings>(dictionary: Dictionary<Strings>): Strings {
  return dictionary[useLanguage()];
}
