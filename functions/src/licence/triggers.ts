import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../context';
import { REGION } from '../shared/settings';
import { deleteAbandonedUsers } from './points-access';
import { deleteExpiredSteps } from './sign-in-steps';

export const purgeLicenceSignIns = onSchedule(
  { region: REGION, schedule: 'every 15 minutes' },
  async () => {
    const context = createServerContext();
    await Promise.all([deleteExpiredSteps(context), deleteAbandonedUsers(context)]);
  },
);
