import type { ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import type { VaultDocument } from '../../domain/vault/document';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatLongDate, formatRelativeDateTime } from '../../utils/format-date';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TYPE_APPEARANCES } from './document-appearance';

export function DocumentFacts({
  document,
  now,
}: {
  document: VaultDocument;
  now: Date;
}): ReactElement {
  const language = useLanguage();
  const { facts, types } = useStrings(vaultStrings);
  const { type, number, expiresOn, remindAt } = document;

  function describeReminder(): string {
    if (remindAt === null) return facts.noReminder;
    const dateTime = formatRelativeDateTime(remindAt, now, language);
    return new Date(remindAt) > now
      ? facts.reminderPending(dateTime)
      : facts.reminderFired(dateTime);
  }

  return (
    <ListGroup>
      <ListRow {...TYPE_APPEARANCES[type]} title={types[type]} subtitle={facts.type} />
      {number && <ListRow icon="tag" tone="violet" title={number} subtitle={facts.number} />}
      {expiresOn && (
        <ListRow
          icon="event"
          tone="teal"
          title={formatLongDate(expiresOn, language)}
          subtitle={facts.expiresOn}
        />
      )}
      {expiresOn && (
        <ListRow
          icon="notifications"
          tone="orange"
          title={describeReminder()}
          subtitle={facts.reminder}
        />
      )}
    </ListGroup>
  );
}
