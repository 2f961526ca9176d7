import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { useNotHandedIn } from '@/hooks/useTape';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

/** It arrives late, so it keeps to the row's one line and moves nothing. */
function Reminder(): ReactElement | null {
  const count = useNotHandedIn().length;
  if (count === 0) return null;
  return (
    <Words as="small" tone="gold" numberOfLines={1}>
      {t('tape.notHandedIn.count', { count })}
    </Words>
  );
}

/** Home's way to the tapes. Its reminder waits for the best of Home's setup. */
export function TapesLink(): ReactElement {
  const stack = useStack();
  const bestIsRead = useBestIsRead();
  return (
    <Tap
      onPress={() => stack.navigate('Tapes')}
      style={[cardStyles.card, layout.row, styles.link]}
      testID="open-tapes"
    >
      <Icon name="recording-outline" />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Words as="strong">{t('tape.today')}</Words>
          <View style={styles.beside}>{bestIsRead && <Reminder />}</View>
        </View>
        <Words as="small" tone="secondary">
          {t('tape.what')}
        </Words>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: space(3) },
  beside: { flex: 1, alignItems: 'flex-end' },
});
