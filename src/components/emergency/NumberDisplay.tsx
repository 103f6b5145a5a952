import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';

const MAX_SHORT_NUMBER_LENGTH = 4;

/** A phone number, as large as its length allows. */
export function NumberDisplay({ phone }: { phone: string }): ReactElement {
  const variant = phone.length > MAX_SHORT_NUMBER_LENGTH ? 'title' : 'display';
  return (
    <AppText variant={variant} isCentered selectable>
      {phone}
    </AppText>
  );
}
