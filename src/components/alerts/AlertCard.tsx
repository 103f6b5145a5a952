import type { Alert } from '@parvis/contract/alerts/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SEVERITY_COLORS, SEVERITY_TONES, TOPIC_ICONS } from '../../constants/alert-appearance';
import { alertStrings } from '../../constants/i18n/alerts';
import { radii, spacing } from '../../constants/theme';
import { formatAlertPeriod } from '../../utils/format-alert';
import { getAlertTopic } from '../../domain/alerts/alert-topic';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';

interface AlertCardProps {
  alert: Alert;
  isUnread: boolean;
  now: Date;
}

/** An active or announced alert in the list. */
export function AlertCard({ alert, isUnread, now }: AlertCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const strings = useStrings(alertStrings);
  const { id, severity, title, area } = alert;
  const category = strings.categories[alert.category];
  const period = formatAlertPeriod(alert, now, useLanguage());
  const label = [strings.levels[severity], category, title, area, period].join(', ');
  return (
    <Card
      label={isUnread ? `${strings.unread}, ${label}` : label}
      stripeColor={severity === 'info' ? colors.primary : SEVERITY_COLORS[severity].background}
      onPress={() => navigation.navigate('AlertDetail', { alertId: id })}
      style={styles.card}
    >
      <View style={styles.top}>
        <View style={styles.chip}>
          <Chip
            label={`${strings.severities[severity]} · ${category}`}
            tone={SEVERITY_TONES[severity]}
            icon={TOPIC_ICONS[getAlertTopic(alert)]}
          />
        </View>
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {area} · {period}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, paddingLeft: spacing.xl },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chip: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  text: { gap: 2 },
}));
