import { hasAlertEnded } from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import { capitalizeText } from '@parvis/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_COLORS, TOPIC_ICONS } from '../../constants/alert-appearance';
import { alertStrings } from '../../constants/i18n/alerts';
import { radii, spacing } from '../../constants/theme';
import { formatAlertPeriod } from '../../utils/format-alert';
import { getAlertTopic } from '../../domain/alerts/alert-topic';
import { useIsCompact } from '../../hooks/use-layout';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** In the severity's colour, or grey once the alert has ended. */
export function AlertHero({ alert, now }: { alert: Alert; now: Date }): ReactElement {
  const { colors, tones } = useTheme();
  const { levels, levelMeanings, categories } = useStrings(alertStrings);
  const isCompact = useIsCompact();
  const period = formatAlertPeriod(alert, now, useLanguage());
  const hasEnded = hasAlertEnded(alert, now);
  const { background, text: color } = hasEnded
    ? { background: tones.grey.tint, text: colors.text }
    : SEVERITY_COLORS[alert.severity];
  return (
    <View style={[styles.hero, { backgroundColor: background }]}>
      <View style={styles.circle} />
      <View style={styles.row}>
        <Icon name={TOPIC_ICONS[getAlertTopic(alert)]} color={color} size={28} />
        <AppText variant="overline" style={[styles.rowText, { color }]}>
          {levels[alert.severity]} · {categories[alert.category]}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'heading' : 'title'} role="heading" style={{ color }}>
        {alert.title}
      </AppText>
      <View>
        <AppText variant="bodyStrong" style={{ color }}>
          {capitalizeText(period)}
        </AppText>
        {!hasEnded && (
          <AppText variant="detail" style={{ color }}>
            {levelMeanings[alert.severity]}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 220,
    height: 220,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.1)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});
