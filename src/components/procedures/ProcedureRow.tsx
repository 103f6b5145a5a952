import type { ProcedureCategory } from '@parvis/contract/procedures/constants';
import { formatFee } from '@parvis/contract/procedures/format';
import type { Procedure } from '@parvis/contract/procedures/schema';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import type { ToneName } from '../../constants/theme';
import { useChecklist } from '../../hooks/procedures/use-checklist';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

const CATEGORY_TONES: Record<ProcedureCategory, ToneName> = {
  identity: 'blue',
  vehicle: 'teal',
  licence: 'green',
  foreigners: 'violet',
  weapons: 'orange',
  other: 'grey',
};

export const ProcedureRow = memo(function ProcedureRow({
  procedure,
}: {
  procedure: Procedure;
}): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(procedureStrings);
  const language = useLanguage();
  const { resolved, progress } = useChecklist(procedure);
  const { id, title, icon, category, audience, highlights } = procedure;
  const { doneCount, totalCount, isStarted } = progress;
  const subtitle = [
    audience ? strings.audiences[audience] : highlights[0],
    resolved.fee && resolved.fee.amountEur !== null
      ? formatFee(resolved.fee, language)
      : highlights[audience ? 0 : 1],
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, isStarted && strings.progress(doneCount, totalCount)]
        .filter(Boolean)
        .join(', ')}
      icon={icon}
      tone={CATEGORY_TONES[category]}
      accessory={isStarted && <Chip tone="green" label={`${doneCount} / ${totalCount}`} />}
      onPress={() => navigation.navigate('ProcedureDetail', { procedureId: id })}
    />
  );
});
