import type { ReactElement } from 'react';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import type { SendFailure } from '../../../hooks/forms/email/send-failure';
import { useIsOnline } from '../../../hooks/use-connectivity';
import { useLanguage, useStrings } from '../../../hooks/use-strings';
import { formatTime } from '../../../utils/format-date';
import { Notice } from '../../ui/Notice';

/** What to do next, which stays after the failure's toast has gone. */
export function SendNotice({ failure }: { failure: SendFailure | null }): ReactElement | null {
  const { offline, failureAdvice } = useStrings(formsEmailStrings);
  const language = useLanguage();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon="cloud-off" tone="orange" text={offline} />;
  // A refused address is reported beside the field.
  if (!failure || failure.kind === 'refused') return null;
  if (failure.kind === 'rateLimited') {
    const text = failureAdvice.rateLimited(formatTime(failure.retryAt, language));
    return <Notice icon="schedule" tone="orange" text={text} />;
  }
  const tone = failure.kind === 'failed' ? 'red' : 'orange';
  return <Notice icon="error-outline" tone={tone} text={failureAdvice[failure.kind]} />;
}
