import {
  PROCEDURE_CATEGORIES,
  type ProcedureCategory,
} from '@parvis/contract/procedures/constants';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { OfficesButton } from '../../components/offices/OfficesButton';
import { ProcedureList } from '../../components/procedures/ProcedureList';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TabHeader } from '../../components/ui/TabHeader';
import { commonStrings } from '../../constants/i18n/common';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import { hasSearchTerms, searchProcedures } from '../../domain/procedures/search';
import { createProcedureItems, groupByCategory } from '../../domain/procedures/sections';
import { useProcedures } from '../../hooks/procedures/use-procedures';
import { useStrings } from '../../hooks/use-strings';
import type { TabParamList } from '../../navigation/routes';

export function ProceduresScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Procedures'>): ReactElement {
  const strings = useStrings(procedureStrings);
  const { clearSearch } = useStrings(commonStrings);
  const procedures = useProcedures();
  const searchFieldRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ProcedureCategory | 'all'>('all');
  const isSearching = hasSearchTerms(query);

  useEffect(() => {
    if (!route.params?.focusesSearch) return;
    searchFieldRef.current?.focus();
    navigation.setParams({ focusesSearch: undefined });
  }, [navigation, route.params]);

  const items = useMemo(() => {
    if (isSearching) return createProcedureItems(searchProcedures(procedures, query));
    return groupByCategory(
      procedures.filter((item) => category === 'all' || item.category === category),
    );
  }, [procedures, isSearching, query, category]);

  const header = (
    <View style={[styles.header, isSearching && styles.searchHeader]}>
      <TabHeader
        icon="assignment"
        tone="blue"
        title={strings.title}
        subtitle={strings.subtitle(procedures.length)}
        action={<OfficesButton />}
      />
      <SearchField
        ref={searchFieldRef}
        label={strings.search}
        value={query}
        onChangeText={setQuery}
      />
      {isSearching ? (
        items.length > 0 && <SectionHeader title={strings.resultCount(items.length)} />
      ) : (
        <FilterChips
          value={category}
          onChange={setCategory}
          options={[
            { value: 'all', label: strings.allCategories },
            ...PROCEDURE_CATEGORIES.map((value) => ({ value, label: strings.categories[value] })),
          ]}
        />
      )}
      {strings.contentLanguage !== '' && (
        <AppText variant="detail" color="textMuted">
          {strings.contentLanguage}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <ProcedureList
        items={items}
        header={header}
        emptyState={
          <EmptyState
            icons={['search-off', 'assignment', 'badge']}
            title={strings.noMatchTitle}
            text={strings.noMatchText}
            action={{ label: clearSearch, variant: 'tinted', onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  searchHeader: { paddingBottom: spacing.md },
});
