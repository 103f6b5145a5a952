import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from './Icon';

const CHOICE_ICONS = {
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

interface ChoiceIconProps {
  kind: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
}

export function ChoiceIcon({ kind, isChecked }: ChoiceIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Icon
      name={CHOICE_ICONS[kind][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? colors.primary : colors.inputBorder}
    />
  );
}
