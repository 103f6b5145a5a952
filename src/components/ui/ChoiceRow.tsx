import type { ReactElement } from 'react';
import { ChoiceIcon } from './ChoiceIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'style'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailingIcon={null}
      leading={<ChoiceIcon kind={role} isChecked={isChecked} />}
    />
  );
}
