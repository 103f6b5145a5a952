import type { Office } from '@parvis/contract/offices/schema';
import { capitalizeText } from '@parvis/contract/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { officeStrings } from '../../constants/i18n/offices';
import { radii, spacing } from '../../constants/theme';
import { getIsoWeekday } from '../../domain/calendar-date';
import { getWeekSchedule, type DaySchedule } from '../../domain/offices/opening-status';
import { useDepartmentClock } from '../../hooks/offices/use-department-clock';
import { useIsCompact } from '../../hooks/use-layout';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { formatClockTime, formatWeekday } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

function DayRow({ day, isToday }: { day: DaySchedule; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const strings = useStrings(officeStrings).detail;
  const weekday = capitalizeText(formatWeekday(getIsoWeekday(day.date), language));
  const ranges = day.ranges.map(
    ({ open, close }) => `${formatClockTime(open, language)} – ${formatClockTime(close, language)}`,
  );
  const lines = ranges.length > 0 ? ranges : [day.isHoliday ? strings.holiday : strings.closed];
  const otherDayColor = ranges.length > 0 ? 'text' : 'textMuted';
  const textProps = isToday
    ? ({ variant: 'bodyStrong', color: 'primary' } as const)
    : ({ color: otherDayColor } as const);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[weekday, ...(isToday ? [strings.today] : []), ...lines].join(', ')}
      style={[styles.day, !isCompact && styles.row, isToday && styles.today]}
    >
      <AppText {...textProps}>{weekday}</AppText>
      <View style={!isCompact && styles.ranges}>
        {lines.map((line) => (
          <AppText key={line} {...textProps}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function OfficeHours({ office }: { office: Office }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(officeStrings).detail;
  const today = useDepartmentClock().localTime.date;
  return (
    <>
      <SectionHeader title={strings.hours} />
      <Card style={styles.card}>
        {office.hours.length === 0 ? (
          <AppText color="textMuted" style={styles.text}>
            {strings.unknownHours}
          </AppText>
        ) : (
          <View role="list">
            {getWeekSchedule(office, today).map((day) => (
              <DayRow key={day.date} day={day} isToday={day.date === today} />
            ))}
          </View>
        )}
        {office.hoursNote && (
          <AppText variant="detail" color="textMuted" style={[styles.text, styles.note]}>
            {office.hoursNote}
          </AppText>
        )}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: { padding: spacing.sm, gap: spacing.xs },
  day: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  today: { backgroundColor: tones.blue.tint },
  ranges: { alignItems: 'flex-end' },
  text: { padding: spacing.sm },
  note: { borderTopWidth: 1, borderTopColor: colors.border },
}));
