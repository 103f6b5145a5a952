import {
  EUROPEAN_NUMBER,
  PRIMARY_NUMBERS,
  type NationalNumber,
} from '@parvis/content/emergency/national-numbers';
import { hasCoordinates } from '@parvis/contract/distance';
import { NATIONAL_PHONES } from '@parvis/contract/emergency/constants';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { locationStrings } from '../../constants/i18n/location';
import { useOpenDirections } from '../../hooks/use-directions';
import { usePosition } from '../../hooks/use-position';
import { useServices } from '../../hooks/use-session';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { createCallUrl, createSmsUrl } from '../../utils/app-urls';
import { formatPositionForSms } from '../../utils/format-location';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CopyNumberSheet } from './CopyNumberSheet';
import { NumberDisplay } from './NumberDisplay';

export type CallTarget = NationalNumber | EmergencyContact;

type Line = Pick<NationalNumber, 'phone' | 'channel'>;

interface CallSheetProps {
  target: CallTarget;
  onClose: () => void;
}

interface ActionProps {
  onDial: (line: Line, url: string) => void;
}

/** Red is kept for the emergency numbers. */
function CallButton({ phone, onDial }: ActionProps & { phone: string }): ReactElement {
  const { confirm } = useStrings(emergencyStrings).call;
  const isEmergency = [EUROPEAN_NUMBER, ...PRIMARY_NUMBERS].some(
    (number) => number.phone === phone,
  );
  const onPress = (): void => onDial({ phone, channel: 'voice' }, createCallUrl(phone));
  return (
    <Button
      variant={isEmergency ? 'danger' : 'primary'}
      icon="call"
      label={confirm(phone)}
      onPress={onPress}
    />
  );
}

/** Mounting it locates the phone again if the last position is stale. */
function SmsActions({ phone, onDial }: ActionProps & { phone: string }): ReactElement {
  const strings = useStrings(emergencyStrings).call;
  const { position } = usePosition();
  const body = position ? strings.smsBody(formatPositionForSms(position)) : '';
  return (
    <>
      <Notice icon="sms" text={position ? strings.smsOnlyWithPosition : strings.smsOnly} />
      <Button
        variant="danger"
        icon="sms"
        label={strings.confirmSms(phone)}
        onPress={() => onDial({ phone, channel: 'sms' }, createSmsUrl(phone, body, Platform.OS))}
      />
    </>
  );
}

function NationalActions({
  number,
  onDial,
}: ActionProps & { number: NationalNumber }): ReactElement {
  const Actions = number.channel === 'sms' ? SmsActions : CallButton;
  return <Actions phone={number.phone} onDial={onDial} />;
}

/** A centre's own line may go unanswered, so its national number is offered beside it. */
function CentreActions({
  centre,
  onDial,
}: ActionProps & { centre: EmergencyContact }): ReactElement {
  const strings = useStrings(emergencyStrings).call;
  const { directions } = useStrings(locationStrings);
  const openDirections = useOpenDirections();
  // A life-threatening poisoning goes to the Samu, not to the national poison line.
  const emergencyPhone = NATIONAL_PHONES[centre.kind === 'poison' ? 'medical' : centre.kind];
  return (
    <>
      {centre.hasPublicLine ? (
        <>
          <Notice icon="info-outline" text={strings.mayBeUnanswered(emergencyPhone)} />
          <CallButton phone={centre.phone} onDial={onDial} />
          <CallButton phone={emergencyPhone} onDial={onDial} />
        </>
      ) : (
        <>
          <Notice icon="info-outline" text={strings.noPublicLine(centre.phone)} />
          <CallButton phone={centre.phone} onDial={onDial} />
        </>
      )}
      {hasCoordinates(centre) && (
        <Button
          variant="tinted"
          icon="directions"
          label={directions}
          onPress={() => openDirections(centre)}
        />
      )}
    </>
  );
}

/** The confirmation before a call or an SMS. */
export function CallSheet({ target, onClose }: CallSheetProps): ReactElement {
  const language = useLanguage();
  const { cancel } = useStrings(commonStrings);
  const { links } = useServices();
  const [failedLine, setFailedLine] = useState<Line | null>(null);
  if (failedLine) return <CopyNumberSheet {...failedLine} onClose={onClose} />;

  function dialLine(line: Line, url: string): void {
    links.openUrl(url).then(onClose, () => setFailedLine(line));
  }

  const isNational = 'texts' in target;
  const { name, detail } = isNational
    ? target.texts[language]
    : { name: target.name, detail: target.address };
  return (
    <Sheet title={name} subtitle={detail} onClose={onClose}>
      <NumberDisplay phone={target.phone} />
      {isNational ? (
        <NationalActions number={target} onDial={dialLine} />
      ) : (
        <CentreActions centre={target} onDial={dialLine} />
      )}
      <Button variant="tinted" label={cancel} onPress={onClose} />
    </Sheet>
  );
}
