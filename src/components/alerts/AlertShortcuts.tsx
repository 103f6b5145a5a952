import type { AlertCategory } from '@parvis/contract/alerts/constants';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { alertStrings } from '../../constants/i18n/alerts';
import { usePermission } from '../../hooks/use-permission';
import { useStrings } from '../../hooks/use-strings';
import { logError } from '../../utils/log-error';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Links to the built-in advice and, while it is missing, to the notification permission. */
export function AlertShortcuts({ category }: { category: AlertCategory }): ReactElement {
  const navigation = useNavigation();
  const { advice, invitation } = useStrings(alertStrings);
  const permission = usePermission('notifications');
  return (
    <ListGroup>
      <ListRow
        icon="health-and-safety"
        tone="teal"
        title={advice.title}
        subtitle={advice.subtitle}
        onPress={() => navigation.navigate('AlertAdvice', { category })}
      />
      {permission.state && permission.state !== 'granted' && (
        <ListRow
          icon="notifications-active"
          tone="orange"
          {...invitation}
          onPress={() => void permission.requestPermission().catch(logError)}
        />
      )}
    </ListGroup>
  );
}
