import { NUMBER_GROUPS, type NationalNumber } from '@parvis/content/emergency/national-numbers';
import { Fragment, memo, type ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { bindWords } from '../../utils/bind-words';
import type { Appearance } from '../ui/IconSquare';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const GROUP_APPEARANCES: Record<(typeof NUMBER_GROUPS)[number]['id'], Appearance> = {
  helplines: { icon: 'support-agent', tone: 'violet' },
  rescue: { icon: 'sos', tone: 'orange' },
  information: { icon: 'info', tone: 'blue' },
};

interface UsefulNumbersProps {
  onSelect: (number: NationalNumber) => void;
}

/** Memoised, so that opening the call sheet does not render these rows again. */
export const UsefulNumbers = memo(function UsefulNumbers({
  onSelect,
}: UsefulNumbersProps): ReactElement[] {
  const language = useLanguage();
  const { groups } = useStrings(emergencyStrings);
  return NUMBER_GROUPS.map(({ id, numbers }) => (
    <Fragment key={id}>
      <SectionHeader title={groups[id]} />
      <ListGroup>
        {numbers.map((number) => {
          const { name, detail } = number.texts[language];
          return (
            <ListRow
              key={number.phone}
              {...GROUP_APPEARANCES[id]}
              title={`${bindWords(number.phone)} · ${name}`}
              subtitle={detail}
              aria-label={`${number.phone}, ${name}, ${detail}`}
              trailingIcon="call"
              onPress={() => onSelect(number)}
            />
          );
        })}
      </ListGroup>
    </Fragment>
  ));
});
