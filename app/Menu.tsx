import {
  createDrawerNavigator,
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGuardedOverlay } from '@/components/common/PressGuard';
import { onWebKeys, TAKES_FOCUS } from '@/components/common/webProps';
import { Words } from '@/components/common/Words';
import type { DrawerRoutes, ScreenProps } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { space, tint } from '@/theme/look';

import { goTo } from './destinations';
import { MenuItems } from './MenuItems';
import { Tabs } from './Tabs';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const WIDTH = 272;

function OpenMenu({ navigation }: DrawerContentComponentProps): ReactElement {
  useGuardedOverlay();
  const railShown = useWide();
  useEffect(() => {
    if (railShown) navigation.closeDrawer();
  }, [railShown, navigation]);
  return (
    <DrawerContentScrollView
      role="navigation"
      {...onWebKeys({ Escape: navigation.closeDrawer })}
    >
      <View style={styles.name}>
        <Words as="title" tone="gold" {...TAKES_FOCUS}>
          {t('home.title')}
        </Words>
      </View>
      <MenuItems
        open="Home"
        onChoose={(destination) => {
          navigation.closeDrawer();
          // A browser's history must drop the drawer's entry before it gains one.
          setTimeout(() => goTo(navigation, destination));
        }}
      />
    </DrawerContentScrollView>
  );
}

/** A closed drawer holds nothing that the keyboard could reach. */
function MenuIfOpen(props: DrawerContentComponentProps): ReactElement | null {
  return useDrawerStatus() === 'open' ? <OpenMenu {...props} /> : null;
}

/** The drawer behind Home's menu button, around the tabs. */
export function Menu({ route }: ScreenProps<'Main'>): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <MenuIfOpen {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: Math.min(WIDTH, width) },
        overlayColor: tint.scrim,
        // A swipe from the edge would fight the sliders in Settings.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Tabs">
        {() => <Tabs overReview={!!route.params?.over} />}
      </Drawer.Screen>
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({ name: { padding: space(3) } });
