import type { ReactElement } from 'react';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import type { SendFailure } from '../../../hooks/forms/email/send-failure';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useIsOnline } from '../../../hooks/use-connectivity';
import { useLanguage, useStrings } from '../../../hooks/use-strings';
import { formatTime } from '../../../utils/format-date';
import { Notice } from '../../ui/Notice';

type NoticeFailure = Exclude<SendFailure, { kind: 'refused' }>;

function FailureNotice({ failure }: { failure: NoticeFailure }): ReactElement {
  const { failureTitles, failureAdvice } = useStrings(formsEmailStrings);
  const language = useLanguage();
  const title = failureTitles[failure.kind];
  const text =
    failure.kind === 'rateLimited'
      ? failureAdvice.rateLimited(formatTime(failure.retryAt, language))
      : failureAdvice[failure.kind];
  useAnnouncement(`${title}. ${text}`);
  return (
    <Notice
      icon={failure.kind === 'rateLimited' ? 'schedule' : 'error-outline'}
      tone={failure.kind === 'failed' ? 'red' : 'orange'}
      title={title}
      text={text}
    />
  );
}

export function SendNotice({ failure }: { failure: SendFailure | null }): ReactElement | null {
  const { offline } = useStrings(formsEmailStrings);
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon="cloud-off" tone="orange" text={offline} />;
  // A refused address is reported beside the field.
  return failure && failure.kind !== 'refused' ? <FailureNotice failure={failure} /> : null;
}
