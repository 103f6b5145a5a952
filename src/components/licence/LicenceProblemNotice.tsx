import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import type { SignInProblem } from '../../services/licence/licence-problem';
import type { Appearance } from '../ui/IconSquare';
import { Notice } from '../ui/Notice';

const APPEARANCES: Record<SignInProblem, Appearance> = {
  cancelled: { icon: 'info', tone: 'blue' },
  offline: { icon: 'wifi-off', tone: 'grey' },
  timeout: { icon: 'hourglass-empty', tone: 'orange' },
  rateLimited: { icon: 'schedule', tone: 'orange' },
  noRecord: { icon: 'search-off', tone: 'orange' },
  failed: { icon: 'cloud-off', tone: 'red' },
};

interface LicenceProblemNoticeProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  problem: SignInProblem;
  title: string;
  text: string;
}

export function LicenceProblemNotice({
  problem,
  title,
  text,
  action,
}: LicenceProblemNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${text}`);
  return (
    <View role="alert">
      <Notice {...APPEARANCES[problem]} title={title} text={text} action={action} />
    </View>
  );
}
