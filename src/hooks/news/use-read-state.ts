import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listReadArticleIds, saveReadArticleId } from '../../storage/news/reads';
import { logError } from '../../utils/log-error';
import { useSession } from '../use-session';

const READ_IDS_KEY = ['news', 'readIds'];

/** False until the read ids are loaded, so that no marker flashes on a read article. */
export function useIsUnread(articleId: string): boolean {
  const { database } = useSession();
  const { data: isUnread = false } = useQuery({
    queryKey: READ_IDS_KEY,
    queryFn: () => listReadArticleIds(database),
    select: (readIds) => !readIds.includes(articleId),
    staleTime: Infinity,
  });
  return isUnread;
}

export function useMarkAsRead(articleId: string): void {
  const { database, queryClient } = useSession();
  useEffect(() => {
    saveReadArticleId(database, articleId)
      .then(() => queryClient.invalidateQueries({ queryKey: READ_IDS_KEY }))
      .catch(logError);
  }, [database, queryClient, articleId]);
}
