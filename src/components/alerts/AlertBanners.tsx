import type { Alert } from '@parvis/contract/alerts/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_COLORS, TOPIC_ICONS } from '../../constants/alert-appearance';
import { alertStrings } from '../../constants/i18n/alerts';
import { radii, spacing } from '../../constants/theme';
import { selectBannerAlerts } from '../../domain/alerts/alert-list';
import { formatAlertPeriod } from '../../utils/format-alert';
import { getAlertTopic } from '../../domain/alerts/alert-topic';
import { useAlerts } from '../../hooks/alerts/use-alerts';
import { useIsCompact } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function AlertBanner({ alert, now }: { alert: Alert; now: Date }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const level = useStrings(alertStrings).levels[alert.severity];
  const period = formatAlertPeriod(alert, now, useLanguage());
  const { background, text: color } = SEVERITY_COLORS[alert.severity];
  return (
    <Touchable
      aria-label={`${level}, ${alert.title}, ${period}`}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={[styles.banner, { backgroundColor: background }]}
    >
      {!isCompact && <Icon name={TOPIC_ICONS[getAlertTopic(alert)]} color={color} size={26} />}
      <View style={styles.text}>
        <AppText variant="overline" style={{ color }}>
          {level} · {period}
        </AppText>
        <AppText variant="bodyStrong" style={{ color }}>
          {alert.title}
        </AppText>
      </View>
      <Icon name="chevron-right" color={color} size={22} />
    </Touchable>
  );
}

export function AlertBanners(): ReactElement[] {
  const { data: alerts = [] } = useAlerts();
  const now = useNow();
  return selectBannerAlerts(alerts, now).map((alert) => (
    <AlertBanner key={alert.id} alert={alert} now={now} />
  ));
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
