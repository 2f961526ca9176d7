import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { onUpdateReady, takeUpdate } from '@/services/device/offlineCopy';
import { useHistory } from '@/store/useHistory';
import { isRunning, useRun } from '@/store/useRun';
import { layout, space, tint } from '@/theme/look';

/** Offers the web app's next release, whenever a reload would cost no run. */
export function UpdateOffer(): ReactElement | null {
  const [ready, setReady] = useState(false);
  const [putOff, setPutOff] = useState(false);
  const running = useRun(isRunning);
  const unsaved = useHistory((history) => history.unsaved.length > 0);
  useEffect(() => onUpdateReady(() => setReady(true)), []);

  if (!ready || putOff || running || unsaved) return null;
  return (
    <View role="status" style={[layout.wrap, styles.bar]}>
      <Words as="small">{t('common.update.ready')}</Words>
      <View style={layout.row}>
        <Pill
          label={t('common.update.take')}
          onPress={takeUpdate}
          testID="take-update"
          filled
        />
        <Pill
          label={t('common.update.later')}
          onPress={() => setPutOff(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexShrink: 0,
    justifyContent: 'center',
    padding: space(2),
    backgroundColor: tint.actionWash,
  },
});
