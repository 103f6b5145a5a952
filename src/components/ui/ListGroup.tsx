import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';

/** A card of rows with a separator between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
      ))}
    </View>
  );
}

interface ListGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListGroup` drawn on its own, for virtualised lists. */
export function ListGroupItem({ children, isFirst, isLast }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst ? styles.first : styles.separator, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  group: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: cardShadow },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
