import { isResolved } from '@parvis/contract/reports/rules';
import { capitalizeText } from '@parvis/contract/text';
import type { ReactElement } from 'react';
import { reportStrings } from '../../constants/i18n/reports';
import type { Report } from '../../domain/reports/report';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatRelativeDateTime } from '../../utils/format-date';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Timeline, type TimelineStep } from '../ui/Timeline';

export function ReportTimeline({ report, now }: { report: Report; now: Date }): ReactElement {
  const { timeline } = useStrings(reportStrings);
  const language = useLanguage();
  const { status, sentAt, forwardedTo } = report;

  const createStep = (title: string, instant: string | null): TimelineStep => ({
    title,
    isDone: instant !== null,
    detail: instant ? capitalizeText(formatRelativeDateTime(instant, now, language)) : undefined,
  });
  function getOutcomeTitle(): string {
    if (status === 'rejected') return timeline.rejected;
    return isResolved(status) || forwardedTo ? timeline.closed : timeline.pendingOutcome;
  }

  const steps = [
    ...(status === 'queued' ? [createStep(timeline.saved, report.createdAt)] : []),
    createStep(timeline.sent, sentAt),
    createStep(timeline.received, status === 'sent' ? null : sentAt),
    ...(forwardedTo ? [createStep(timeline.forwarded(forwardedTo), report.forwardedAt)] : []),
    createStep(getOutcomeTitle(), report.resolvedAt),
  ];
  return (
    <>
      <SectionHeader title={timeline.title} />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </>
  );
}
