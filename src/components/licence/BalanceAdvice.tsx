import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { licenceStrings } from '../../constants/i18n/licence';
import { getBalanceLevel, type BalanceLevel } from '../../domain/licence/progress';
import { useStrings } from '../../hooks/use-strings';
import type { Appearance } from '../ui/IconSquare';
import { Notice } from '../ui/Notice';

const POINTS_PROCEDURE_ID = 'driving-licence-points-balance';

const APPEARANCES: Record<BalanceLevel, Appearance> = {
  full: { icon: 'verified', tone: 'green' },
  reduced: { icon: 'info', tone: 'blue' },
  low: { icon: 'warning', tone: 'orange' },
  zero: { icon: 'block', tone: 'red' },
};

export function BalanceAdvice({ points }: { points: number }): ReactElement {
  const navigation = useNavigation();
  const { points: strings, openProcedure } = useStrings(licenceStrings);
  const level = getBalanceLevel(points);
  const action = {
    label: openProcedure,
    onPress: () => navigation.navigate('ProcedureDetail', { procedureId: POINTS_PROCEDURE_ID }),
  };
  return (
    <Notice
      {...APPEARANCES[level]}
      {...strings.levels[level]}
      action={level === 'full' ? undefined : action}
    />
  );
}
