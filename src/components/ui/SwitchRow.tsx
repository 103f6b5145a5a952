import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // Switch passes `aria-label` to the native view untranslated, where it has no effect.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={isOn ? colors.onPrimary : colors.onHero}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
