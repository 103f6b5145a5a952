import { EUROPEAN_NUMBER } from '@parvis/content/emergency/national-numbers';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import { alertColors, radii, spacing } from '../../../constants/theme';
import { useStrings } from '../../../hooks/use-strings';
import { createStylesHook } from '../../../hooks/use-theme';
import { CallSheet } from '../../emergency/CallSheet';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export function EmergencyLine(): ReactElement {
  const styles = useStyles();
  const { emergency } = useStrings(reportFormStrings);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.line}>
      <AppText variant="detailStrong" tone="red" style={styles.text}>
        {emergency.text}
      </AppText>
      <Touchable
        aria-label={emergency.call}
        hitSlop={spacing.xs}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      >
        <Icon name="call" color={alertColors.red.text} size={18} />
        <AppText variant="detailStrong" style={styles.number}>
          {EUROPEAN_NUMBER.phone}
        </AppText>
      </Touchable>
      {isConfirming && (
        <CallSheet target={EUROPEAN_NUMBER} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.red.tint,
  },
  text: { flex: 1 },
  button: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: alertColors.red.background,
  },
  number: { color: alertColors.red.text },
}));
