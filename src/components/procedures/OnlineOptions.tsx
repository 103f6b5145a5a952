import type { OnlineOption } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useLinks } from '../../hooks/use-links';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { useStrings } from '../../hooks/use-strings';
import { CopyNumberSheet } from '../emergency/CopyNumberSheet';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const OPTION_ICONS: Record<OnlineOption['kind'], IconName> = {
  appointment_web: 'event',
  appointment_phone: 'call',
  teleprocedure: 'language',
};

export function OnlineOptions({ options }: { options: OnlineOption[] }): ReactElement | null {
  const strings = useStrings(procedureStrings);
  const { openWebPage } = useLinks();
  const { failedPhone, callPhone, clearFailure } = usePhoneCall();
  if (options.length === 0) return null;

  function openOption(option: OnlineOption): void {
    if ('url' in option) openWebPage(option.url);
    else callPhone(option.phone);
  }

  return (
    <>
      <SectionHeader title={strings.onlineOptions} />
      <ListGroup>
        {options.map((option, index) => (
          <ListRow
            key={index}
            role="link"
            icon={OPTION_ICONS[option.kind]}
            title={option.label}
            subtitle={'url' in option ? strings.optionKinds[option.kind] : option.phone}
            trailingIcon="open-in-new"
            onPress={() => openOption(option)}
          />
        ))}
      </ListGroup>
      {failedPhone && (
        <CopyNumberSheet phone={failedPhone} channel="voice" onClose={clearFailure} />
      )}
    </>
  );
}
