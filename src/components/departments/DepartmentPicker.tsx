import { PILOT_DEPARTMENT_CODE } from '@parvis/content/departments';
import type { Department } from '@parvis/contract/departments';
import { matchesQuery } from '@parvis/contract/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { departmentStrings } from '../../constants/i18n/departments';
import { radii, sizes, spacing } from '../../constants/theme';
import { useDepartments } from '../../hooks/departments/use-departments';
import { useSetting } from '../../hooks/use-settings';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppList } from '../ui/AppList';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

interface DepartmentPickerProps {
  header?: ReactNode;
  onSelect: (department: Department) => void;
}

function DepartmentRow({
  department,
  onPress,
}: {
  department: Department;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const strings = useStrings(departmentStrings);
  const { code, name, active } = department;
  const isChosen = useSetting('departmentCode') === code;
  const tone = active ? 'blue' : 'grey';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <ListRow
      title={name}
      subtitle={code === PILOT_DEPARTMENT_CODE ? strings.pilot : undefined}
      leading={
        <View style={[styles.code, { backgroundColor }]}>
          <AppText variant="bodyStrong" tone={tone}>
            {code}
          </AppText>
        </View>
      }
      accessory={!active && <Chip label={strings.comingSoon} tone="grey" />}
      trailingIcon={isChosen ? 'check' : undefined}
      aria-selected={isChosen}
      disabled={!active}
      onPress={onPress}
    />
  );
}

/** A searchable list of every department, the active ones first. */
export function DepartmentPicker({ header, onSelect }: DepartmentPickerProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(departmentStrings);
  const { clearSearch } = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  const departments = useDepartments(0)
    .filter(({ code, name }) => matchesQuery(`${code} ${name}`, query))
    .sort((first, second) => Number(second.active) - Number(first.active));

  return (
    <AppList
      data={departments}
      keyExtractor={({ code }) => code}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField label={strings.search} value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icons={['search-off', 'map', 'place']}
          title={strings.noMatchTitle}
          text={strings.noMatchText}
          action={{ label: clearSearch, variant: 'tinted', onPress: () => setQuery('') }}
        />
      }
      renderItem={({ item, index }) => {
        const isLast = departments[index + 1]?.active !== item.active;
        return (
          <View style={isLast && styles.groupEnd}>
            <ListGroupItem isFirst={departments[index - 1]?.active !== item.active} isLast={isLast}>
              <DepartmentRow department={item} onPress={() => onSelect(item)} />
            </ListGroupItem>
          </View>
        );
      }}
    />
  );
}

const useStyles = createStylesHook(() => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  groupEnd: { paddingBottom: spacing.md },
  code: {
    minWidth: sizes.iconSquare,
    minHeight: sizes.iconSquare,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
