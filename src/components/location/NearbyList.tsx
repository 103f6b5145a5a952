import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { spacing } from '../../constants/theme';
import { sortByDistance, type Coordinates, type WithDistance } from '../../domain/distance';
import { usePosition } from '../../hooks/use-position';
import { useStrings } from '../../hooks/use-strings';
import { useTextFilter } from '../../hooks/use-text-filter';
import { AppList } from '../ui/AppList';
import { AppRefreshControl } from '../ui/AppRefreshControl';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FilterChips } from '../ui/FilterChips';
import { ListGroupItem } from '../ui/ListGroup';
import { LoadErrorState } from '../ui/LoadErrorState';
import { SearchField } from '../ui/SearchField';
import { SkeletonList } from '../ui/Skeleton';
import { SyncNotice } from '../ui/SyncNotice';
import { LocationNotice } from './LocationNotice';

const NO_FILTER = 'all';
const NO_ITEMS: never[] = [];

export interface ListFilter<Item> {
  value: string;
  label: string;
  matches: (item: Item) => boolean;
}

interface NearbyListProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Must be stable. A filter that matches no item is not offered. */
  filters: ListFilter<Item>[];
  /** Selected and listed first, so that it is visible without scrolling. */
  initialFilter?: string;
  /** Must be stable. */
  getSearchText: (item: Item) => string;
  renderRow: (row: WithDistance<Item>) => ReactElement;
  texts: Record<
    | 'search'
    | 'all'
    | 'enableLocation'
    | 'emptyTitle'
    | 'emptyText'
    | 'noMatchTitle'
    | 'noMatchText',
    string
  >;
  emptyAction: ButtonProps;
}

/** A searchable, filterable list of what `query` returns, nearest first, in all its states. */
export function NearbyList<Item extends Partial<Coordinates> & { id: string }>({
  query,
  filters,
  initialFilter = NO_FILTER,
  getSearchText,
  renderRow,
  texts,
  emptyAction,
}: NearbyListProps<Item>): ReactElement {
  const { clearSearch } = useStrings(commonStrings);
  const positionState = usePosition();
  const [searchText, setSearchText] = useState('');
  const [filterValue, setFilterValue] = useState(initialFilter);
  const items: Item[] = query.data ?? NO_ITEMS;
  const usedFilters = useMemo(
    () =>
      filters
        .filter(({ matches }) => items.some(matches))
        .sort(
          (first, second) =>
            Number(second.value === initialFilter) - Number(first.value === initialFilter),
        ),
    [filters, items, initialFilter],
  );
  const filter = usedFilters.find(({ value }) => value === filterValue);
  const foundItems = useTextFilter(items, getSearchText, searchText);
  const { position } = positionState;
  const rows = useMemo(
    () => sortByDistance(filter ? foundItems.filter(filter.matches) : foundItems, position),
    [foundItems, filter, position],
  );

  function resetSearch(): void {
    setSearchText('');
    setFilterValue(NO_FILTER);
  }

  function renderEmptyState(): ReactElement {
    if (!query.data && query.isError)
      return <LoadErrorState onRetry={() => void query.refetch()} />;
    if (!query.data) return <SkeletonList rowCount={6} />;
    return items.length === 0 ? (
      <EmptyState
        icons={['map', 'place', 'schedule']}
        title={texts.emptyTitle}
        text={texts.emptyText}
        action={emptyAction}
      />
    ) : (
      <EmptyState
        icons={['search-off', 'place', 'map']}
        title={texts.noMatchTitle}
        text={texts.noMatchText}
        action={{ label: clearSearch, variant: 'tinted', onPress: resetSearch }}
      />
    );
  }

  return (
    <AppList
      data={rows}
      keyExtractor={({ item }) => item.id}
      refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {items.length > 0 && (
            <>
              <SearchField label={texts.search} value={searchText} onChangeText={setSearchText} />
              <FilterChips
                options={[{ value: NO_FILTER, label: texts.all }, ...usedFilters]}
                value={filter?.value ?? NO_FILTER}
                onChange={setFilterValue}
              />
            </>
          )}
          <SyncNotice query={query} />
          {rows.length > 0 && searchText === '' && (
            <LocationNotice positionState={positionState} permissionText={texts.enableLocation} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: row, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(row)}
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
