import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { commonStrings } from '../../constants/i18n/common';
import { readLicenceRecords, type LicenceRecords } from '../../storage/licence/licence-records';
import { showToast } from '../../stores/toast-store';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';

const QUERY_KEY = ['licenceRecords'];

interface RecordWriter {
  /** Shows `changes` even if `write` fails: the resident asked to read them, not to store them. */
  saveRecord(changes: Partial<LicenceRecords>, write: Promise<void>): Promise<void>;
  /** Hides the record only once `write` has deleted it. */
  eraseRecord(name: keyof LicenceRecords, write: Promise<void>, message: string): Promise<void>;
}

export function useLicenceRecords(): UseQueryResult<LicenceRecords> {
  const { database } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readLicenceRecords(database),
    staleTime: Infinity,
  });
}

export function useLicenceRecordWriter(): RecordWriter {
  const { queryClient, services } = useSession();
  const { saveFailed } = useStrings(commonStrings);
  const showSaveError = (): void => showToast(saveFailed, 'error');

  function updateRecords(changes: Partial<LicenceRecords>): void {
    queryClient.setQueryData<LicenceRecords>(
      QUERY_KEY,
      (records) => records && { ...records, ...changes },
    );
  }

  return {
    async saveRecord(changes, write) {
      await write.catch(showSaveError);
      updateRecords(changes);
      services.system.playSuccessHaptic();
    },
    eraseRecord: (name, write, message) =>
      write.then(() => {
        updateRecords({ [name]: null });
        showToast(message);
      }, showSaveError),
  };
}
