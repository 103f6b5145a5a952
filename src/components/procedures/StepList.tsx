import type { Step } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function StepList({ steps }: { steps: Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <ListGroup>
      {steps.map(({ title, detail }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={detail}
          style={styles.row}
          leading={
            <View style={styles.number}>
              <AppText variant="detailStrong" color="onPrimary">
                {index + 1}
              </AppText>
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
