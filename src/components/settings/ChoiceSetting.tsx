import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting, useUpdateSettings } from '../../hooks/use-settings';
import type { Settings } from '../../storage/settings';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ChoiceSettingProps<Key extends 'theme' | 'language'> extends Pick<
  ListRowProps,
  'title' | 'icon' | 'tone'
> {
  settingKey: Key;
  labels: Record<Settings[Key], string>;
}

/** A row that shows a setting's value and opens its choices in a sheet. */
export function ChoiceSetting<Key extends 'theme' | 'language'>({
  settingKey,
  labels,
  ...rowProps
}: ChoiceSettingProps<Key>): ReactElement {
  const currentValue = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: string): void {
    setIsOpen(false);
    void updateSettings({ [settingKey]: value });
  }

  return (
    <>
      <ListRow {...rowProps} subtitle={labels[currentValue]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={rowProps.title}>
            {Object.entries<string>(labels).map(([value, label]) => (
              <ChoiceRow
                key={value}
                role="radio"
                title={label}
                isChecked={value === currentValue}
                onPress={() => selectValue(value)}
                style={styles.choice}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: 0 } });
