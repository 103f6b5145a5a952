import type { PointsBalance } from '@parvis/contract/licence/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { spacing } from '../../constants/theme';
import { usePointsSignIn } from '../../hooks/licence/use-points-sign-in';
import { useStrings } from '../../hooks/use-strings';
import { Button } from '../ui/Button';
import { BalanceAdvice } from './BalanceAdvice';
import { BalanceHero } from './BalanceHero';
import { LicenceProblemNotice } from './LicenceProblemNotice';
import { SignInHero } from './SignInHero';

export function PointsSection({ balance }: { balance: PointsBalance | null }): ReactElement {
  const { points: strings } = useStrings(licenceStrings);
  const { isPending, problem, startSignIn, eraseBalance } = usePointsSignIn();
  return (
    <>
      {balance ? (
        <>
          <BalanceHero balance={balance} />
          <BalanceAdvice points={balance.points} />
          <View style={styles.actions}>
            <Button
              variant="tinted"
              icon="refresh"
              label={strings.refresh}
              isBusy={isPending}
              onPress={startSignIn}
              style={styles.action}
            />
            <Button
              variant="text"
              tone="grey"
              icon="delete-outline"
              label={strings.erase}
              isDisabled={isPending}
              onPress={eraseBalance}
              style={styles.action}
            />
          </View>
        </>
      ) : (
        <SignInHero isPending={isPending} onSignIn={startSignIn} />
      )}
      {problem && <LicenceProblemNotice problem={problem} {...strings.problems[problem]} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
