import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useUnreadAlertCount } from '../../hooks/alerts/use-unread-alert-count';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useLinks } from '../../hooks/use-links';
import { Tile } from './Tile';

function AlertsTile({ onPress }: { onPress: () => void }): ReactElement {
  return <Tile name="alerts" unreadCount={useUnreadAlertCount()} onPress={onPress} />;
}

function WebsiteTile(): ReactElement {
  const { openWebPage } = useLinks();
  const { websiteUrl } = useDepartment();
  return <Tile name="website" onPress={() => openWebPage(websiteUrl)} />;
}

/** A tile that reads a query is a component of its own, so that a sync renders no other tile. */
export function TileGrid(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View style={styles.grid}>
      <Tile name="emergency" onPress={() => navigate('Emergency')} />
      <Tile name="procedures" onPress={() => navigate('Tabs', { screen: 'Procedures' })} />
      <AlertsTile onPress={() => navigate('Tabs', { screen: 'Alerts' })} />
      <Tile name="reports" onPress={() => navigate('Reports')} />
      <Tile name="vault" onPress={() => navigate('Tabs', { screen: 'Vault' })} />
      <Tile name="licence" onPress={() => navigate('Licence')} />
      <WebsiteTile />
      <Tile name="news" onPress={() => navigate('News', { scope: 'department' })} />
      <Tile name="campaigns" onPress={() => navigate('News', { scope: 'national' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
