import type { Autofill, TextFormField, TextType } from '@parvis/contract/forms/definition';
import { Platform, type TextInputProps } from 'react-native';

const CODE_PROPS: TextInputProps = { autoCapitalize: 'characters' };
const DIGIT_PROPS: TextInputProps = { keyboardType: 'number-pad' };
/** Digits with separators: iOS's number pad has none, and Android's numeric one has `.` and `-`. */
const SEPARATED_DIGIT_PROPS: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

const PROPS_BY_TYPE: Record<TextType, TextInputProps> = {
  text: { autoCorrect: true },
  paragraph: { autoCorrect: true, multiline: true },
  name: { autoCapitalize: 'words' },
  code: CODE_PROPS,
  plate: CODE_PROPS,
  vin: CODE_PROPS,
  formulaNumber: CODE_PROPS,
  department: CODE_PROPS,
  date: SEPARATED_DIGIT_PROPS,
  time: SEPARATED_DIGIT_PROPS,
  integer: DIGIT_PROPS,
  postcode: DIGIT_PROPS,
  siret: DIGIT_PROPS,
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none' },
  website: { keyboardType: 'url', autoCapitalize: 'none' },
};

/** React Native derives iOS's content type from `autoComplete`, except for these. */
const IOS_CONTENT_TYPES: Partial<Record<Autofill, TextInputProps['textContentType']>> = {
  'postal-address-locality': 'addressCity',
  'postal-address-extended': 'streetAddressLine2',
};

/** The keyboard, capitalisation and autofill that suit `field`. */
export function getInputProps({ type, autofill, countryFieldId }: TextFormField): TextInputProps {
  return {
    autoCorrect: false,
    autoComplete: autofill ?? 'off',
    textContentType: autofill && IOS_CONTENT_TYPES[autofill],
    // A foreign postcode may have letters.
    ...(countryFieldId ? CODE_PROPS : PROPS_BY_TYPE[type]),
  };
}
