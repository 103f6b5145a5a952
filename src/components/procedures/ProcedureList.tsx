import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import type { ProcedureListItem } from '../../domain/procedures/sections';
import { useContentPadding } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ProcedureRow } from './ProcedureRow';

interface ProcedureListProps {
  items: ProcedureListItem[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function ProcedureList({ items, header, emptyState }: ProcedureListProps): ReactElement {
  const { categories } = useStrings(procedureStrings);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === 'header' ? item.category : item.procedure.id)}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <View style={styles.header}>
            <SectionHeader title={categories[item.category]} />
          </View>
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <ProcedureRow procedure={item.procedure} />
          </ListGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.md } });
