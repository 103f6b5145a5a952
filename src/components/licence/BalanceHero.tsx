import type { PointsBalance } from '@parvis/contract/licence/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { PointsGauge } from './PointsGauge';

export function BalanceHero({ balance }: { balance: PointsBalance }): ReactElement {
  const { points: strings, readAt } = useStrings(licenceStrings);
  const language = useLanguage();
  const now = useNow();
  return (
    <HeroCard>
      <AppText variant="overline" color="onHeroMuted" role="heading">
        {strings.title}
      </AppText>
      <View accessible aria-label={strings.balanceLabel(balance.points)} style={styles.figure}>
        <AppText variant="display" color="onHero">
          {balance.points}
        </AppText>
        <AppText variant="bodyStrong" color="onHero">
          {strings.outOfMaximum}
        </AppText>
      </View>
      <PointsGauge points={balance.points} />
      <AppText variant="detail" color="onHeroMuted">
        {readAt(formatRelativeDateTime(balance.checkedAt, now, language))}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
