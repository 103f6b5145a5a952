import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { spacing } from '../../constants/theme';
import type { VaultDocument } from '../../domain/vault/document';
import { sortByUrgency } from '../../domain/vault/expiry';
import { planReminder } from '../../domain/vault/reminder';
import { findNextRenewal } from '../../domain/vault/renewal';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { AppList } from '../ui/AppList';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { DocumentRow } from './DocumentRow';
import { RemindersOffNotice } from './RemindersOffNotice';
import { RenewalCard } from './RenewalCard';
import { VaultDisclaimer } from './VaultDisclaimer';
import { VaultHeader } from './VaultHeader';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 0 };

export function DocumentList({ documents }: { documents: VaultDocument[] }): ReactElement {
  const { documentCount } = useStrings(vaultStrings);
  const now = useNow();
  // FlashList mounts rows below the window, whose thumbnails need not be decrypted yet.
  const [viewedRowCount, setViewedRowCount] = useState(0);
  const sortedDocuments = useMemo(() => sortByUrgency(documents, now), [documents, now]);
  const nextRenewal = findNextRenewal(documents, now);
  const needsReminders = documents.some((item) => planReminder(item, now).status === 'pending');

  return (
    <AppList
      data={sortedDocuments}
      keyExtractor={({ id }) => id}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => {
        const lastIndex = viewableItems.at(-1)?.index ?? -1;
        setViewedRowCount((count) => Math.max(count, lastIndex + 1));
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          <VaultHeader />
          {nextRenewal && <RenewalCard document={nextRenewal} now={now} />}
          {needsReminders && <RemindersOffNotice />}
          <SectionHeader title={documentCount(documents.length)} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === documents.length - 1}>
          <DocumentRow document={item} now={now} hasBeenViewed={index < viewedRowCount} />
        </ListGroupItem>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <VaultDisclaimer />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
