import type { ReactElement } from 'react';
import { AlertBanners } from '../../components/alerts/AlertBanners';
import { HomeHero } from '../../components/home/HomeHero';
import { TileGrid } from '../../components/home/TileGrid';
import { LatestCampaignCard } from '../../components/news/LatestCampaignCard';
import { ResumeCard } from '../../components/procedures/ResumeCard';
import { Screen } from '../../components/ui/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <HomeHero />
      <AlertBanners />
      <TileGrid />
      <ResumeCard />
      <LatestCampaignCard />
    </Screen>
  );
}
