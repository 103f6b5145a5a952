import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { fetchPointsBalance } from '../../services/licence/licence-api';
import { getSignInProblem, type SignInProblem } from '../../services/licence/licence-problem';
import { deleteBalance, saveBalance } from '../../storage/licence/licence-records';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';
import { useLicenceRecordWriter } from './use-licence-records';

interface PointsSignIn {
  isPending: boolean;
  problem: SignInProblem | null;
  startSignIn(): void;
  eraseBalance(): void;
}

export function usePointsSignIn(): PointsSignIn {
  const session = useSession();
  const { points: strings } = useStrings(licenceStrings);
  const { saveRecord, eraseRecord } = useLicenceRecordWriter();
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchPointsBalance(session),
    onMutate: () => setProblem(null),
    async onSuccess(balance) {
      await saveRecord({ balance }, saveBalance(session.database, balance));
      AccessibilityInfo.announceForAccessibility(strings.balanceLabel(balance.points));
    },
    onError: (error) => setProblem(getSignInProblem(error, onlineManager.isOnline())),
  });

  function eraseBalance(): void {
    setProblem(null);
    void eraseRecord('balance', deleteBalance(session.database), strings.erased);
  }

  return { isPending, problem, startSignIn: () => mutate(), eraseBalance };
}
