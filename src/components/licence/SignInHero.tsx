import type { ReactElement } from 'react';
import { licenceStrings } from '../../constants/i18n/licence';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';

interface SignInHeroProps {
  isPending: boolean;
  onSignIn: () => void;
}

/** Shown while the balance is unknown. */
export function SignInHero({ isPending, onSignIn }: SignInHeroProps): ReactElement {
  const { points: strings } = useStrings(licenceStrings);
  // The variant whose background is light, and so stands out on the hero.
  const buttonVariant = useTheme().isDark ? 'primary' : 'tinted';
  return (
    <HeroCard>
      <AppText variant="overline" color="onHeroMuted" role="heading">
        {strings.title}
      </AppText>
      <AppText variant="heading" color="onHero">
        {strings.unknownTitle}
      </AppText>
      <AppText variant="detail" color="onHeroMuted">
        {strings.unknownText}
      </AppText>
      <Button
        variant={buttonVariant}
        icon="lock"
        label={strings.signIn}
        isBusy={isPending}
        onPress={onSignIn}
      />
    </HeroCard>
  );
}
