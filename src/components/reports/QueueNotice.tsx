import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { reportStrings } from '../../constants/i18n/reports';
import { useIsOnline } from '../../hooks/use-connectivity';
import { useSession } from '../../hooks/use-session';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { getReportRuntime } from '../../services/reports/report-runtime';
import { formatRelativeDateTime } from '../../utils/format-date';
import { Notice } from '../ui/Notice';

/** Says that a queued report has reached nobody, and what it is waiting for. */
export function QueueNotice({ localId, now }: { localId: string; now: Date }): ReactElement {
  const { queue } = useStrings(reportStrings);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { sender } = getReportRuntime(useSession());
  const { sendingId, pausedUntil } = useStore(sender.store);
  const shared = { tone: 'orange', title: queue.title } as const;

  if (!isOnline) return <Notice {...shared} icon="cloud-off" text={queue.offline} />;
  if (sendingId === localId) return <Notice {...shared} icon="cloud-upload" text={queue.sending} />;
  if (pausedUntil !== null) {
    const text = queue.paused(formatRelativeDateTime(pausedUntil, now, language));
    return <Notice {...shared} icon="hourglass-top" text={text} />;
  }
  const action = { label: queue.sendNow, onPress: () => void sender.sendQueue() };
  return <Notice {...shared} icon="schedule-send" text={queue.retrying} action={action} />;
}
