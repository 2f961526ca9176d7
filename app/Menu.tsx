import {
  createDrawerNavigator,
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { DrawerRoutes } from '@/hooks/routes';
import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

import { Tabs } from './Tabs';
import { TITLES } from './titles';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const ITEMS = [
  { screen: 'Settings', tab: true, icon: 'settings-outline' },
  { screen: 'Bests', tab: true, icon: 'trophy-outline' },
  { screen: 'Progress', tab: true, icon: 'stats-chart-outline' },
  { screen: 'Leaderboard', tab: false, icon: 'podium-outline' },
  { screen: 'Backup', tab: false, icon: 'archive-outline' },
  { screen: 'Account', tab: false, icon: 'person-outline' },
  { screen: 'About', tab: false, icon: 'information-circle-outline' },
] as const;

function MenuItems({
  navigation,
}: DrawerContentComponentProps): ReactElement | null {
  // Shut, it must be out of reach of the keyboard and of screen readers.
  if (useDrawerStatus() === 'closed') return null;
  return (
    <DrawerContentScrollView role="navigation">
      <Words as="title" tone="gold" style={styles.item}>
        {t('home.title')}
      </Words>
      {ITEMS.map(({ screen, tab, icon }) => (
        <Tap
          key={screen}
          style={[layout.row, styles.item]}
          onPress={() => {
            navigation.closeDrawer();
            if (tab) navigation.navigate('Tabs', { screen });
            else navigation.navigate(screen);
          }}
        >
          <Icon name={icon} />
          <Words as="heading">{TITLES[screen]}</Words>
        </Tap>
      ))}
    </DrawerContentScrollView>
  );
}

/** The drawer behind Home's menu button, around the tabs. */
export function Menu(): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <MenuItems {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: tint.scrim,
        // A swipe from the edge would fight the sliders in Settings.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Tabs" component={Tabs} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 272 },
  item: { padding: space(3), gap: space(4) },
});
