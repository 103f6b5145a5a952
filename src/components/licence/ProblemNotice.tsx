import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import type { SignInProblem } from '../../services/licence/licence-problem';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const APPEARANCES: Record<SignInProblem, { icon: IconName; tone: ToneName }> = {
  cancelled: { icon: 'info', tone: 'blue' },
  offline: { icon: 'wifi-off', tone: 'grey' },
  timeout: { icon: 'hourglass-empty', tone: 'orange' },
  rateLimited: { icon: 'schedule', tone: 'orange' },
  noRecord: { icon: 'search-off', tone: 'orange' },
  failed: { icon: 'cloud-off', tone: 'red' },
};

interface ProblemNoticeProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  problem: SignInProblem;
  title: string;
  text: string;
}

export function ProblemNotice({ problem, title, text, action }: ProblemNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${text}`);
  return (
    <View role="alert">
      <Notice {...APPEARANCES[problem]} title={title} text={text} action={action} />
    </View>
  );
}
