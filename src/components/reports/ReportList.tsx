import { isOpen } from '@parvis/contract/reports/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportStrings } from '../../constants/i18n/reports';
import { sizes, spacing } from '../../constants/theme';
import type { ReportOverview } from '../../hooks/reports/use-reports';
import { useReportRefresh } from '../../hooks/reports/use-status-sync';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { AppList } from '../ui/AppList';
import { AppRefreshControl } from '../ui/AppRefreshControl';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SyncNotice } from '../ui/SyncNotice';
import { ReportCard } from './ReportCard';

interface ReportListProps {
  overview: ReportOverview;
  onEndReached: () => void;
}

export function ReportList({ overview, onEndReached }: ReportListProps): ReactElement {
  const { reports, unsentCount, draft } = overview;
  const { list, categories } = useStrings(reportStrings);
  const navigation = useNavigation();
  const now = useNow();
  const { syncQuery, refresh } = useReportRefresh();

  return (
    <AppList
      data={reports}
      extraData={now}
      keyExtractor={(report) => report.localId}
      contentContainerStyle={styles.content}
      refreshControl={<AppRefreshControl onRefresh={refresh} />}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={styles.header}>
          {reports.some(({ status }) => isOpen(status)) && <SyncNotice query={syncQuery} />}
          {unsentCount > 0 && (
            <Notice
              icon="schedule-send"
              tone="orange"
              title={list.unsentTitle(unsentCount)}
              text={list.unsentText(unsentCount)}
            />
          )}
          {draft && (
            <ListGroup>
              <ListRow
                icon="edit-note"
                tone="grey"
                title={
                  draft.category ? `${list.draft} · ${categories[draft.category]}` : list.draft
                }
                subtitle={list.draftText}
                onPress={() => navigation.navigate('ReportForm')}
              />
            </ListGroup>
          )}
        </View>
      }
      renderItem={({ item: report }) => (
        <View style={styles.item}>
          <ReportCard
            report={report}
            now={now}
            onPress={() => navigation.navigate('Report', { localId: report.localId })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  item: { paddingTop: spacing.md },
});
