import type { ReactElement, ReactNode } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirm: ButtonProps;
  onClose: () => void;
  /** Extra content between the text and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { cancel } = useStrings(commonStrings);
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{text}</AppText>
      {children}
      <Button {...confirm} />
      <Button variant="tinted" label={cancel} onPress={onClose} />
    </Sheet>
  );
}
