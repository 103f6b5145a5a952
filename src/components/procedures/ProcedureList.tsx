import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import type { ProcedureListItem } from '../../domain/procedures/sections';
import { useStrings } from '../../hooks/use-strings';
import { AppList } from '../ui/AppList';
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
    <AppList
      data={items}
      keyExtractor={(item) => (item.type === 'header' ? item.category : item.procedure.id)}
      getItemType={({ type }) => type}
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
