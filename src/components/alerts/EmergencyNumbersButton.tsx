import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { alertStrings } from '../../constants/i18n/alerts';
import { useStrings } from '../../hooks/use-strings';
import { Button } from '../ui/Button';

export function EmergencyNumbersButton(): ReactElement {
  const navigation = useNavigation();
  const { detail } = useStrings(alertStrings);
  return (
    <Button
      variant="tinted"
      tone="red"
      icon="call"
      label={detail.emergencyNumbers}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
