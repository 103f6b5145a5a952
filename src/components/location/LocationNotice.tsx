import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { locationStrings } from '../../constants/i18n/location';
import type { PositionState } from '../../hooks/use-position';
import { useStrings } from '../../hooks/use-strings';
import { Notice } from '../ui/Notice';

interface LocationNoticeProps {
  positionState: PositionState;
  /** Why the permission helps on this screen. */
  permissionText: string;
}

/** Says why there is no position, with the action that may bring one. */
export function LocationNotice({
  positionState: { status, requestPosition },
  permissionText,
}: LocationNoticeProps): ReactElement | null {
  const strings = useStrings(locationStrings);
  const { retry } = useStrings(commonStrings);
  if (status === 'no_permission') {
    const action = { label: strings.enable, onPress: requestPosition };
    return <Notice icon="near-me" text={permissionText} action={action} />;
  }
  if (status !== 'unavailable') return null;
  return (
    <Notice
      icon="location-off"
      tone="grey"
      title={strings.unavailableTitle}
      text={strings.unavailableText}
      action={{ label: retry, onPress: requestPosition }}
    />
  );
}
