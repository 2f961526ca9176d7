import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { corner, layout, space, tint } from '@/theme/look';

import { PAGES, TABS, type Destination } from './destinations';
import { TITLES, type ScreenName } from './titles';

interface Props {
  open: ScreenName;
  onChoose: (destination: Destination) => void;
}

/** The buttons of the drawer and of the rail. */
export function MenuItems({ open, onChoose }: Props): ReactElement {
  function button({
    screen,
    icon,
  }: (typeof TABS | typeof PAGES)[number]): ReactElement {
    const current = screen === open;
    return (
      <Tap
        key={screen}
        aria-current={current ? 'page' : undefined}
        style={[layout.row, styles.item, current && styles.current]}
        onPress={() => onChoose(screen)}
      >
        <Icon name={icon} tone={current ? 'action' : 'secondary'} />
        <Words
          as="strong"
          tone={current ? 'action' : 'text'}
          style={layout.fill}
        >
          {TITLES[screen]}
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
  item: { padding: space(3), borderRadius: corner.small },
  current: { backgroundColor: tint.actionWash },
  divider: { height: 1, margin: space(2), backgroundColor: tint.track },
});
