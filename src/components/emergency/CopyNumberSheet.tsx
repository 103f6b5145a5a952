import type { NationalNumber } from '@parvis/content/emergency/national-numbers';
import type { ReactElement } from 'react';
import { emergencyStrings } from '../../constants/i18n/emergency';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useServices } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { showToast } from '../../stores/toast-store';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { NumberDisplay } from './NumberDisplay';

interface CopyNumberSheetProps extends Pick<NationalNumber, 'phone' | 'channel'> {
  onClose: () => void;
}

/** Shown when no app accepts a call or an SMS, as on a tablet. */
export function CopyNumberSheet({ phone, channel, onClose }: CopyNumberSheetProps): ReactElement {
  const strings = useStrings(emergencyStrings).unsupported;
  const { links } = useServices();
  useAnnouncement(strings[channel]);

  function copyNumber(): void {
    links.copyText(phone).then(
      () => showToast(strings.copied),
      () => showToast(strings.copyFailed, 'error'),
    );
  }

  return (
    <Sheet title={strings[channel]} subtitle={strings.text} onClose={onClose}>
      <NumberDisplay phone={phone} />
      <Button icon="content-copy" label={strings.copy} onPress={copyNumber} />
    </Sheet>
  );
}
