import type { ReactElement } from 'react';
import { LicenceSkeleton } from '../../components/licence/LicenceSkeleton';
import { LookupSection } from '../../components/licence/LookupSection';
import { PointsSection } from '../../components/licence/PointsSection';
import { LoadErrorState } from '../../components/ui/LoadErrorState';
import { Screen } from '../../components/ui/Screen';
import { licenceStrings } from '../../constants/i18n/licence';
import { useLicenceRecords } from '../../hooks/licence/use-licence-records';
import { useFieldScroll } from '../../hooks/use-field-scroll';
import { useStrings } from '../../hooks/use-strings';

export function LicenceScreen(): ReactElement {
  const { title } = useStrings(licenceStrings);
  const { data: records, isPending, isError, refetch } = useLicenceRecords();
  const fieldScroll = useFieldScroll<'lookup'>();
  return (
    <Screen title={title} scrollRef={fieldScroll.scrollRef}>
      {isPending && <LicenceSkeleton />}
      {isError && <LoadErrorState onRetry={() => void refetch()} />}
      {records && (
        <>
          <PointsSection balance={records.balance} />
          <LookupSection lookup={records.lookup} fieldScroll={fieldScroll} />
        </>
      )}
    </Screen>
  );
}
