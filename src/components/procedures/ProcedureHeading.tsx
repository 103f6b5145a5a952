import { formatFee } from '@parvis/contract/procedures/format';
import type { Fee, Procedure } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useIsCompact } from '../../hooks/use-layout';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';

interface ProcedureHeadingProps {
  procedure: Procedure;
  fee: Fee | null;
}

export function ProcedureHeading({ procedure, fee }: ProcedureHeadingProps): ReactElement {
  const strings = useStrings(procedureStrings);
  const language = useLanguage();
  const isCompact = useIsCompact();
  const { category, audience, title, summary, channel } = procedure;
  const [venue, secondHighlight] = procedure.highlights;
  return (
    <>
      <View>
        <AppText variant="overline" color="textMuted">
          {strings.categories[category]}
          {audience && ` · ${strings.audiences[audience]}`}
        </AppText>
        <AppText variant={isCompact ? 'heading' : 'title'} role="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {summary}
        </AppText>
      </View>
      <ChipRow>
        {fee && <Chip icon="payments" label={formatFee(fee, language)} />}
        {venue && <Chip icon={channel === 'online' ? 'language' : 'place'} label={venue} />}
        {secondHighlight && <Chip icon="event-available" label={secondHighlight} />}
      </ChipRow>
    </>
  );
}
