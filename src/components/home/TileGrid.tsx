import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { homeStrings } from '../../constants/i18n/home';
import { spacing, type ToneName } from '../../constants/theme';
import { useUnreadAlertCount } from '../../hooks/alerts/use-unread-alert-count';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useIsCompact } from '../../hooks/use-layout';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import type { IconName } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';

type TileName = keyof typeof homeStrings.fr.tiles;

const TILES: { name: TileName; icon: IconName; tone: ToneName }[] = [
  { name: 'emergency', icon: 'call', tone: 'red' },
  { name: 'procedures', icon: 'assignment', tone: 'blue' },
  { name: 'alerts', icon: 'notifications', tone: 'orange' },
  { name: 'reports', icon: 'add-a-photo', tone: 'green' },
  { name: 'vault', icon: 'badge', tone: 'violet' },
  { name: 'licence', icon: 'directions-car', tone: 'teal' },
  { name: 'website', icon: 'language', tone: 'grey' },
  { name: 'news', icon: 'newspaper', tone: 'blue' },
  { name: 'campaigns', icon: 'campaign', tone: 'violet' },
];

function useTileActions(): Record<TileName, () => void> {
  const { navigate } = useNavigation();
  const { openWebPage } = useLinks();
  const { websiteUrl } = useDepartment();
  return {
    emergency: () => navigate('Emergency'),
    procedures: () => navigate('Tabs', { screen: 'Procedures' }),
    alerts: () => navigate('Tabs', { screen: 'Alerts' }),
    reports: () => navigate('Reports'),
    vault: () => navigate('Tabs', { screen: 'Vault' }),
    licence: () => navigate('Licence'),
    website: () => openWebPage(websiteUrl),
    news: () => navigate('News', { scope: 'department' }),
    campaigns: () => navigate('News', { scope: 'national' }),
  };
}

export function TileGrid(): ReactElement {
  const { tiles: labels } = useStrings(homeStrings);
  const { withUnreadCount } = useStrings(commonStrings);
  const actions = useTileActions();
  const unreadAlertCount = useUnreadAlertCount();
  const flexBasis = useIsCompact() ? '45%' : '28%';

  return (
    <View style={styles.grid}>
      {TILES.map(({ name, icon, tone }) => {
        const badgeCount = name === 'alerts' ? unreadAlertCount : 0;
        return (
          <Card
            key={name}
            label={badgeCount > 0 ? withUnreadCount(labels[name], badgeCount) : labels[name]}
            onPress={actions[name]}
            style={[styles.tile, { flexBasis }]}
          >
            <View>
              <IconSquare icon={icon} tone={tone} />
              <CountBadge count={badgeCount} />
            </View>
            <AppText variant="tile" isCentered>
              {labels[name]}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
