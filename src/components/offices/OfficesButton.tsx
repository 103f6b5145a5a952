import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import { radii, sizes, spacing } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function OfficesButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { allOffices, offices } = useStrings(procedureStrings);
  return (
    <Touchable
      aria-label={allOffices}
      onPress={() => navigation.navigate('Offices')}
      style={styles.button}
    >
      <Icon name="account-balance" color={colors.primary} size={20} />
      <AppText variant="chip" color="primary">
        {offices}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
