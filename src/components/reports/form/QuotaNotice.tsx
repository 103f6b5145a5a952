import { MINUTE_MS } from '@parvis/contract/time';
import type { ReactElement } from 'react';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import type { Quota } from '../../../domain/reports/quota';
import { useLanguage, useStrings } from '../../../hooks/use-strings';
import { formatTime } from '../../../utils/format-date';
import { Notice } from '../../ui/Notice';

export function QuotaNotice({ remainingCount, renewsAt }: Quota): ReactElement | null {
  const { quota } = useStrings(reportFormStrings);
  const language = useLanguage();
  if (remainingCount > 1) return null;
  if (!renewsAt) return <Notice icon="info" title={quota.title} text={quota.lastOne} />;
  // The form reads the clock at the start of each minute.
  const time = formatTime(Math.ceil(renewsAt.getTime() / MINUTE_MS) * MINUTE_MS, language);
  return (
    <Notice icon="hourglass-top" tone="orange" title={quota.title} text={quota.reached(time)} />
  );
}
