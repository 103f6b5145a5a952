import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { NewsListQuery } from '../../hooks/news/use-news-list';
import { useSyncProblem } from '../../hooks/use-sync-problem';
import { SyncNotice } from '../ui/SyncNotice';

/** `SyncNotice` with the list's last refresh time, and a margin only while it is visible. */
export function NewsSyncNotice({ query }: { query: NewsListQuery }): ReactElement {
  const refresh = {
    isFetching: query.isRefetching,
    isError: query.isError,
    dataUpdatedAt: query.data?.updatedAt ?? 0,
  };
  const isVisible = useSyncProblem(refresh) !== null;
  return (
    <View style={isVisible && styles.notice}>
      <SyncNotice query={refresh} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
