import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const CHOICE_ICONS = {
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'style'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailingIcon={null}
      leading={
        <Icon
          name={CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? colors.primary : colors.inputBorder}
        />
      }
    />
  );
}
