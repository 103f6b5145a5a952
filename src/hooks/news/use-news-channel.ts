import { NATIONAL_CHANNEL, type NewsChannel, type NewsScope } from '@parvis/contract/news/channel';
import { useDepartment } from '../departments/use-departments';

export function useNewsChannel(scope: NewsScope): NewsChannel {
  const { code } = useDepartment();
  return scope === 'national' ? NATIONAL_CHANNEL : code;
}
