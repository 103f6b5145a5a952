import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { informationStrings } from '../../constants/i18n/information';
import { settingsStrings } from '../../constants/i18n/settings';
import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function InformationScreen({ route }: ScreenProps<'Information'>): ReactElement {
  const { page } = route.params;
  const { pages } = useStrings(settingsStrings);
  const { headline, sections } = useStrings(informationStrings)[page];
  const isCompact = useIsCompact();
  return (
    <Screen title={pages[page]}>
      <HeroCard>
        <Logo size={46} />
        <AppText variant={isCompact ? 'section' : 'heading'} color="onHero">
          {headline}
        </AppText>
        {page === 'about' && (
          <AppText color="onHeroMuted">Parvis {Constants.expoConfig?.version}</AppText>
        )}
      </HeroCard>
      {sections.map(({ title, text }) => (
        <Card key={title} style={{ gap: spacing.xs }}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
