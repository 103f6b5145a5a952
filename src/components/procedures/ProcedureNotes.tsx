import { formatFee } from '@parvis/contract/procedures/format';
import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useLinks } from '../../hooks/use-links';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatLongDate } from '../../utils/format-date';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';

interface ProcedureNotesProps {
  procedure: Procedure;
  resolved: ResolvedProcedure;
}

/** The warnings, fee, timing, omitted cases and official source. */
export function ProcedureNotes({ procedure, resolved }: ProcedureNotesProps): ReactElement {
  const strings = useStrings(procedureStrings);
  const language = useLanguage();
  const { openWebPage } = useLinks();
  const { timing, omittedCases, source } = procedure;
  const { fee, notices } = resolved;
  return (
    <>
      <SectionHeader title={strings.goodToKnow} />
      {notices.map(({ text }) => (
        <Notice key={text} icon="info" text={text} />
      ))}
      <ListGroup>
        {fee && (
          <ListRow
            icon="payments"
            tone="green"
            title={formatFee(fee, language)}
            subtitle={fee.detail}
          />
        )}
        {timing && <ListRow icon="schedule" tone="teal" title={strings.timing} subtitle={timing} />}
        {omittedCases && (
          <ListRow
            icon="alt-route"
            tone="grey"
            title={strings.omittedCases}
            subtitle={omittedCases}
          />
        )}
        <ListRow
          role="link"
          icon="account-balance"
          title={strings.openOfficialPage}
          subtitle={strings.source(formatLongDate(source.updatedOn, language))}
          trailingIcon="open-in-new"
          onPress={() => openWebPage(source.url)}
        />
      </ListGroup>
    </>
  );
}
