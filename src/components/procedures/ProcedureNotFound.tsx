import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useStrings } from '../../hooks/use-strings';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function ProcedureNotFound(): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(procedureStrings);
  return (
    <Screen>
      <EmptyState
        icons={['search-off', 'assignment', 'update']}
        title={strings.notFoundTitle}
        text={strings.notFoundText}
        action={{
          label: strings.browse,
          onPress: () => navigation.navigate('Tabs', { screen: 'Procedures' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
