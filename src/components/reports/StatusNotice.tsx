import { isOverdue } from '@parvis/contract/reports/rules';
import type { ReactElement } from 'react';
import { reportStrings } from '../../constants/i18n/reports';
import { countRemainingHours, type Report } from '../../domain/reports/report';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatRelativeDateTime } from '../../utils/format-date';
import { Notice } from '../ui/Notice';
import { QueueNotice } from './QueueNotice';

/** What the resident should expect next, or how the report ended. */
export function StatusNotice({ report, now }: { report: Report; now: Date }): ReactElement {
  const { refusalTitle, refusals, deadline, resolution } = useStrings(reportStrings);
  const language = useLanguage();
  const { status, refusal, deadlineAt, resolutionNote } = report;

  if (refusal)
    return <Notice icon="error" tone="red" title={refusalTitle} text={refusals[refusal]} />;
  if (deadlineAt === null) return <QueueNotice localId={report.localId} now={now} />;
  if (status === 'closed' || status === 'rejected') {
    return (
      <Notice
        icon={status === 'closed' ? 'check-circle' : 'info'}
        tone={status === 'closed' ? 'green' : 'grey'}
        title={resolutionNote ? resolution[status] : undefined}
        text={resolutionNote ?? resolution[status]}
      />
    );
  }

  const time = formatRelativeDateTime(deadlineAt, now, language);
  return isOverdue(report, now) ? (
    <Notice
      icon="timer-off"
      tone="red"
      title={deadline.overdueTitle}
      text={deadline.overdueText(time)}
    />
  ) : (
    <Notice
      icon="timer"
      title={deadline.title(time)}
      text={deadline.remaining(countRemainingHours(deadlineAt, now))}
    />
  );
}
