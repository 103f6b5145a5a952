import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createBlankFormQuery } from '../../services/forms/blank-forms';
import { loadBlankPdfFile, type PdfFile } from '../../services/forms/pdf-files';
import { findBlankFormRecord } from '../../storage/forms/blank-forms';
import { useSession } from '../use-session';

/** Downloads or revalidates the blank form for offline use, and never re-renders its caller. */
export function useBlankFormDownload(code: string): void {
  useQuery({ ...createBlankFormQuery(useSession(), code), notifyOnChangeProps: [] });
}

/** Also downloads the blank form, like `useBlankFormDownload`. */
export function useIsBlankFormStored(code: string): boolean {
  const session = useSession();
  const download = useQuery(createBlankFormQuery(session, code));
  const { data: wasStored } = useQuery({
    queryKey: ['isBlankFormStored', code],
    queryFn: async () => (await findBlankFormRecord(session.database, code)) !== undefined,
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
