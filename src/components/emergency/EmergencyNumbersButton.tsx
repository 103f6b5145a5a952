import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { useStrings } from '../../hooks/use-strings';
import { Button } from '../ui/Button';

export function EmergencyNumbersButton(): ReactElement {
  const navigation = useNavigation();
  const { emergencyNumbers } = useStrings(commonStrings);
  return (
    <Button
      variant="tinted"
      tone="red"
      icon="call"
      label={emergencyNumbers}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
