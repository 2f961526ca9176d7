import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Words } from '@/components/common/Words';
import type { Dispatcher } from '@/hooks/routes';
import { t } from '@/i18n';
import { space, tint } from '@/theme/look';

import { goTo, openOver, type Destination } from './destinations';
import { MenuItems } from './MenuItems';
import type { ScreenName } from './titles';

interface Props {
  open: ScreenName;
  /** The key of the stack's top screen. */
  topKey: string;
  navigation: Dispatcher;
}

/** Takes the place of the tab bar and the drawer in a wide window. */
export function Rail({ open, topKey, navigation }: Props): ReactElement {
  function choose(chosen: Destination): void {
    if (open === 'Review' && chosen !== 'Home')
      openOver(topKey, navigation, chosen);
    else if (chosen !== open) goTo(navigation, chosen);
  }
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={styles.rail}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Words as="heading" tone="gold" style={styles.name}>
          {t('home.title')}
        </Words>
        <MenuItems open={open} onChoose={choose} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: {
    backgroundColor: tint.card,
    borderRightWidth: 1,
    borderColor: tint.track,
  },
  content: { width: 196, padding: space(3) },
  name: { padding: space(3), paddingVertical: space(6) },
});
