import { NUMBER_GROUPS, type NationalNumber } from '@parvis/content/emergency/national-numbers';
import { Fragment, memo, type ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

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
              title={name}
              subtitle={detail}
              aria-label={`${number.phone}, ${name}, ${detail}`}
              accessory={
                <AppText variant="section" color="primary">
                  {number.phone}
                </AppText>
              }
              onPress={() => onSelect(number)}
            />
          );
        })}
      </ListGroup>
    </Fragment>
  ));
});
