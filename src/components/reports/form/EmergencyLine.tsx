import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import { alertColors, radii, spacing } from '../../../constants/theme';
import { useLinks } from '../../../hooks/use-links';
import { useStrings } from '../../../hooks/use-strings';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const EMERGENCY_NUMBER = '112';

export function EmergencyLine(): ReactElement {
  const styles = useStyles();
  const { emergency } = useStrings(reportFormStrings);
  const { openUrl } = useLinks();
  const [isConfirming, setIsConfirming] = useState(false);

  function placeCall(): void {
    setIsConfirming(false);
    openUrl(`tel:${EMERGENCY_NUMBER}`);
  }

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
          {EMERGENCY_NUMBER}
        </AppText>
      </Touchable>
      {isConfirming && (
        <ConfirmSheet
          title={emergency.confirmTitle}
          text={emergency.confirmText}
          confirm={{
            label: emergency.confirm,
            icon: 'call',
            variant: 'danger',
            onPress: placeCall,
          }}
          onClose={() => setIsConfirming(false)}
        />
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
