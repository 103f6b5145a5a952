import { isOverdue } from '@parvis/contract/reports/rules';
import { capitalizeText } from '@parvis/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { reportStrings } from '../../constants/i18n/reports';
import type { Report } from '../../domain/reports/report';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { CATEGORY_APPEARANCES, getDisplayStatus, STATUS_APPEARANCES } from './report-appearance';

interface ReportCardProps {
  report: Report;
  now: Date;
  /** Makes it a list item: a status stripe, the date, and the start of the description. */
  onPress?: () => void;
}

export function ReportCard({ report, now, onPress }: ReportCardProps): ReactElement {
  const strings = useStrings(reportStrings);
  const language = useLanguage();
  const { tones } = useTheme();
  const status = getDisplayStatus(report);
  const isLate = isOverdue(report, now);
  const stripeColor = tones[isLate ? 'red' : STATUS_APPEARANCES[status].tone].foreground;
  const subtitle = onPress
    ? capitalizeText(formatRelativeDateTime(report.createdAt, now, language))
    : (report.address ?? strings.detail.pinOnly);

  return (
    <Card onPress={onPress} stripeColor={onPress && stripeColor}>
      <ListRow
        {...CATEGORY_APPEARANCES[report.category]}
        title={strings.categories[report.category]}
        subtitle={subtitle}
        style={styles.header}
      />
      <AppText variant={onPress ? 'detail' : 'body'} numberOfLines={onPress && 2}>
        {report.description}
      </AppText>
      <ChipRow>
        <Chip {...STATUS_APPEARANCES[status]} label={strings.statuses[status]} />
        {isLate && <Chip icon="timer-off" tone="red" label={strings.overdue} />}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
