import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createBlankFormQuery } from '../../services/forms/blank-forms';
import { loadBlankPdfFile, type PdfFile } from '../../services/forms/pdf-files';
import { findBlankFormRecord } from '../../storage/forms/blank-forms';
import { useSession } from '../use-session';

/** Downloads or revalidates the blank form in the background, so that it later works offline. */
export function useBlankFormDownload(code: string): UseQueryResult {
  return useQuery(createBlankFormQuery(useSession(), code));
}

export function useIsBlankFormStored(code: string): boolean {
  const { database } = useSession();
  const download = useBlankFormDownload(code);
  const { data: wasStored } = useQuery({
    queryKey: ['isBlankFormStored', code],
    queryFn: async () => (await findBlankFormRecord(database, code)) !== undefined,
  });
  return download.data !== undefined || wasStored === true;
}

export function useBlankPdfFile(code: string): UseQueryResult<PdfFile> {
  const session = useSession();
  return useQuery({
    queryKey: ['blankPdfFile', code],
    queryFn: () => loadBlankPdfFile(session, code),
    gcTime: 0,
  });
}
