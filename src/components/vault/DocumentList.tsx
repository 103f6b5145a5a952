import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { spacing } from '../../constants/theme';
import type { VaultDocument } from '../../domain/vault/document';
import { sortByUrgency } from '../../domain/vault/expiry';
import { planReminder } from '../../domain/vault/reminder';
import { findNextRenewal } from '../../domain/vault/renewal';
import { useContentPadding } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { DocumentRow } from './DocumentRow';
import { RemindersOffNotice } from './RemindersOffNotice';
import { RenewalCard } from './RenewalCard';
import { VaultDisclaimer } from './VaultDisclaimer';
import { VaultHeader } from './VaultHeader';

/** Each mounted row decrypts a thumbnail, so about one row is mounted beyond the window. */
const DRAW_DISTANCE = 80;

export function DocumentList({ documents }: { documents: VaultDocument[] }): ReactElement {
  const { documentCount } = useStrings(vaultStrings);
  const contentPadding = useContentPadding();
  const now = useNow();
  const sortedDocuments = useMemo(() => sortByUrgency(documents, now), [documents, now]);
  const nextRenewal = findNextRenewal(documents, now);
  const needsReminders = documents.some((item) => planReminder(item, now).status === 'pending');

  return (
    <FlashList
      data={sortedDocuments}
      keyExtractor={({ id }) => id}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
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
          <DocumentRow document={item} now={now} />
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
