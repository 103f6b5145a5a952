export function LatestCampaignCard(): null {
  return null;
}
