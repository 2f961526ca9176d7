import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Words } from '@/components/common/Words';
import type { Dispatcher } from '@/hooks/routes';
import { t } from '@/i18n';
import { space, tint } from '@/theme/look';

import { goTo, Places } from './Places';
import type { ScreenName } from './titles';

interface Props {
  open: ScreenName;
  navigation: Dispatcher;
}

/** Takes the place of the tab bar and the drawer in a wide window. */
export function Rail({ open, navigation }: Props): ReactElement {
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
        <Places
          open={open}
          onChoose={(place) => place.screen !== open && goTo(navigation, place)}
        />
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
