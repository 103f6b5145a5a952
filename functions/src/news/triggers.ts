import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../context';
import { REGION } from '../shared/settings';

export const refreshNews = onSchedule(
  { schedule: 'every 10 minutes', region: REGION, memory: '1GiB', timeoutSeconds: 540 },
  async () => {
    // Imported here, so that a cold start of `api` does not evaluate the feed libraries.
    const { refreshSources } = await import('./import-feeds');
    await refreshSources(createServerContext());
  },
);
