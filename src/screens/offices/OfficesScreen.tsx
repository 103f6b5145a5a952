import type { ReactElement } from 'react';
import { OfficeList } from '../../components/offices/OfficeList';
import { Screen } from '../../components/ui/Screen';
import { officeStrings } from '../../constants/i18n/offices';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function OfficesScreen({ route }: ScreenProps<'Offices'>): ReactElement {
  const { title } = useStrings(officeStrings);
  return (
    <Screen title={title} isScrollable={false}>
      <OfficeList initialService={route.params?.service} />
    </Screen>
  );
}
