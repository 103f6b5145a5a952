import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';

const MAX_SHORT_NUMBER_LENGTH = 4;
/** Keeps ten digits on one line of a small phone. */
const MAX_FONT_SCALE = 1.4;

/** A phone number, as large as its length allows. */
export function NumberDisplay({ phone }: { phone: string }): ReactElement {
  const variant = phone.length > MAX_SHORT_NUMBER_LENGTH ? 'title' : 'display';
  return (
    <AppText variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered selectable>
      {phone}
    </AppText>
  );
}
