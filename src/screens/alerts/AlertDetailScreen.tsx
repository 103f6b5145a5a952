import { useEffect, type ReactElement } from 'react';
import { AlertDetails } from '../../components/alerts/AlertDetails';
import { EmergencyNumbersButton } from '../../components/emergency/EmergencyNumbersButton';
import { MissingAlert } from '../../components/alerts/MissingAlert';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { alertStrings } from '../../constants/i18n/alerts';
import { commonStrings } from '../../constants/i18n/common';
import { createShareText } from '../../utils/format-alert';
import { parseAlertTopic } from '../../domain/alerts/alert-topic';
import { useAlerts } from '../../hooks/alerts/use-alerts';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useLinks } from '../../hooks/use-links';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function AlertDetailScreen({ route: { params } }: ScreenProps<'AlertDetail'>): ReactElement {
  const { detail } = useStrings(alertStrings);
  const { share } = useStrings(commonStrings);
  const language = useLanguage();
  const department = useDepartment();
  const { shareText } = useLinks();
  const query = useAlerts();
  const { data: alerts, refetch } = query;
  const alert = alerts?.find(({ id }) => id === params.alertId);
  // A tapped notification can replace the parameters of this screen while it is open.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, params.alertId]);

  return (
    <Screen
      title={detail.title}
      headerAction={
        alert && (
          <IconButton
            icon="ios-share"
            label={share}
            onPress={() => shareText(createShareText(alert, department.name, language))}
          />
        )
      }
      footer={<EmergencyNumbersButton />}
      onRefresh={refetch}
    >
      {alert ? (
        <AlertDetails alert={alert} query={query} />
      ) : (
        <MissingAlert query={query} topic={parseAlertTopic(params.topic)} />
      )}
    </Screen>
  );
}
