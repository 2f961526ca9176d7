import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { goToTab, type Dispatcher } from '@/hooks/routes';
import { corner, layout, space, tint } from '@/theme/look';

import { TITLES, type ScreenName } from './titles';

const TABS = [
  { screen: 'Home', tab: true, icon: 'radio-outline' },
  { screen: 'Bests', tab: true, icon: 'trophy-outline' },
  { screen: 'Progress', tab: true, icon: 'stats-chart-outline' },
  { screen: 'Settings', tab: true, icon: 'settings-outline' },
] as const;

const PAGES = [
  { screen: 'Tapes', tab: false, icon: 'recording-outline' },
  { screen: 'Leaderboard', tab: false, icon: 'podium-outline' },
  { screen: 'Backup', tab: false, icon: 'archive-outline' },
  { screen: 'Account', tab: false, icon: 'person-outline' },
  { screen: 'About', tab: false, icon: 'information-circle-outline' },
] as const;

type Place = (typeof TABS | typeof PAGES)[number];

/** Opens a place instead of whatever lies above the tabs. */
export function goTo(navigation: Dispatcher, { screen, tab }: Place): void {
  if (tab) return goToTab(navigation, screen);
  navigation.dispatch(StackActions.popTo('Main'));
  navigation.dispatch(StackActions.push(screen));
}

interface Props {
  open: ScreenName;
  onChoose: (place: Place) => void;
}

/** The buttons of the drawer and of the rail. */
export function Places({ open, onChoose }: Props): ReactElement {
  function button(place: Place): ReactElement {
    const current = place.screen === open;
    return (
      <Tap
        key={place.screen}
        aria-current={current ? 'page' : undefined}
        style={[layout.row, styles.place, current && styles.current]}
        onPress={() => onChoose(place)}
      >
        <Icon name={place.icon} tone={current ? 'action' : 'secondary'} />
        <Words
          as="strong"
          tone={current ? 'action' : 'text'}
          style={layout.fill}
        >
          {TITLES[place.screen]}
        </Words>
      </Tap>
    );
  }
  return (
    <View style={layout.tight}>
      {TABS.map(button)}
      <View style={styles.divider} />
      {PAGES.map(button)}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { padding: space(3), borderRadius: corner.small },
  current: { backgroundColor: tint.actionWash },
  divider: { height: 1, margin: space(2), backgroundColor: tint.track },
});
