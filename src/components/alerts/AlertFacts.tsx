import { hasAlertEnded } from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import { capitalizeText } from '@parvis/contract/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { alertStrings } from '../../constants/i18n/alerts';
import { spacing } from '../../constants/theme';
import { isAlertCancelled } from '../../domain/alerts/alert-list';
import { useIsCompact } from '../../hooks/use-layout';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View accessible style={!isCompact && styles.factRow}>
      <AppText variant="detail" color="textMuted" style={!isCompact && styles.factLabel}>
        {label}
      </AppText>
      <AppText variant="detailStrong" style={!isCompact && styles.factValue}>
        {capitalizeText(value)}
      </AppText>
    </View>
  );
}

/** The text, area and period of an alert. */
export function AlertFacts({ alert, now }: { alert: Alert; now: Date }): ReactElement {
  const styles = useStyles();
  const { detail, period } = useStrings(alertStrings);
  const language = useLanguage();
  const formatInstant = (instant: string): string => formatRelativeDateTime(instant, now, language);
  return (
    <Card>
      <AppText selectable>{alert.body}</AppText>
      <View style={styles.facts}>
        <Fact label={detail.area} value={alert.area} />
        <Fact label={detail.start} value={formatInstant(alert.startsAt)} />
        {!isAlertCancelled(alert) && (
          <Fact
            label={alert.endsAt && !hasAlertEnded(alert, now) ? detail.expectedEnd : detail.end}
            value={alert.endsAt ? formatInstant(alert.endsAt) : period.openEnded}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  facts: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  factRow: { flexDirection: 'row', gap: spacing.md },
  factLabel: { flex: 1 },
  factValue: { flex: 2 },
}));
