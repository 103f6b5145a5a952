import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { homeStrings } from '../../constants/i18n/home';
import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { IconSquare, type Appearance } from '../ui/IconSquare';

type TileName = keyof typeof homeStrings.fr.tiles;

const TILE_APPEARANCES: Record<TileName, Appearance> = {
  emergency: { icon: 'call', tone: 'red' },
  procedures: { icon: 'assignment', tone: 'blue' },
  alerts: { icon: 'notifications', tone: 'orange' },
  reports: { icon: 'add-a-photo', tone: 'green' },
  vault: { icon: 'badge', tone: 'violet' },
  licence: { icon: 'directions-car', tone: 'teal' },
  website: { icon: 'language', tone: 'grey' },
  news: { icon: 'newspaper', tone: 'blue' },
  campaigns: { icon: 'campaign', tone: 'violet' },
};

interface TileProps {
  name: TileName;
  unreadCount?: number;
  onPress: () => void;
}

export function Tile({ name, unreadCount = 0, onPress }: TileProps): ReactElement {
  const label = useStrings(homeStrings).tiles[name];
  const { withUnreadCount } = useStrings(commonStrings);
  const isCompact = useIsCompact();
  return (
    <Card
      label={unreadCount > 0 ? withUnreadCount(label, unreadCount) : label}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.wideTile]}
    >
      <View>
        <IconSquare {...TILE_APPEARANCES[name]} />
        <CountBadge count={unreadCount} />
      </View>
      <AppText variant="tile" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: 104,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  wideTile: { flexBasis: '45%' },
});
