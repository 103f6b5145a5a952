import type { Office } from '@parvis/contract/offices/schema';
import type { ReactElement } from 'react';
import { officeStrings } from '../../constants/i18n/offices';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import { formatHostName } from '../../utils/app-urls';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function OfficeFacts({ office }: { office: Office }): ReactElement {
  const { detail: strings, services: serviceStrings } = useStrings(officeStrings);
  const { openWebPage } = useLinks();
  const { accessibility, services, phone, websiteUrl } = office;
  return (
    <>
      <SectionHeader title={strings.practical} />
      <ListGroup>
        <ListRow
          icon="accessible"
          tone="teal"
          title={strings.accessibility}
          subtitle={accessibility ?? strings.unknownAccessibility}
        />
        {services.length > 0 && (
          <ListRow
            icon="assignment"
            title={strings.services}
            subtitle={services.map((service) => serviceStrings[service].title).join('\n')}
          />
        )}
        {phone && <ListRow icon="call" tone="green" title={strings.phone} subtitle={phone} />}
        {websiteUrl && (
          <ListRow
            role="link"
            icon="language"
            tone="grey"
            title={strings.website}
            subtitle={formatHostName(websiteUrl)}
            trailingIcon="open-in-new"
            onPress={() => openWebPage(websiteUrl)}
          />
        )}
      </ListGroup>
    </>
  );
}
