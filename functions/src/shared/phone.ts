import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** French short numbers, such as 17, 114, 3939 and 116006. */
const SHORT_NUMBER_PATTERN = /^(1[578]|1\d{2}|[13]\d{3}|116\d{3})$/;

/** `+33476603400` gives `04 76 60 34 00`. Returns null unless `text` holds one complete number. */
export function normalizePhone(text: string): string | null {
  const digits = text.replace(/[\s.]/g, '');
  if (SHORT_NUMBER_PATTERN.test(digits)) return digits;
  const phone = parsePhoneNumberFromString(text, 'FR');
  if (!phone?.isPossible()) return null;
  return phone.countryCallingCode === '33' ? phone.formatNational() : phone.formatInternational();
}
