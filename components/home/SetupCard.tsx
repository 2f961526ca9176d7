import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Stats } from '@/components/common/Stats';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { builtInOf } from '@/core/exercises';
import {
  setupOf,
  type PracticeOptions,
  type RunSettings,
  type Setup,
} from '@/core/settings';
import { useGoToTab } from '@/hooks/routes';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import {
  clockText,
  dotted,
  kindName,
  listeningText,
  setupDetail,
} from '@/i18n/format';
import { corner, layout, space, tint } from '@/theme/look';

import { CurrentBest } from './CurrentBest';
import { LinkText } from './LinkText';

/** The name of one of the app's exercises stands for its finer options. */
function worthNaming(setup: RunSettings): Setup & Partial<PracticeOptions> {
  if (!builtInOf(setup)) return setup;
  const { manners, farnsworthWpm, callSource } = setup;
  return { ...setupOf(setup), manners, farnsworthWpm, callSource };
}

export function SetupCard({ setup }: { setup: RunSettings }): ReactElement {
  const goToTab = useGoToTab();
  const listName = useListName(setup);
  const summary = dotted(
    kindName(setup),
    setupDetail(worthNaming(setup), listName),
    listeningText(setup),
  );
  return (
    <Card
      style={{ paddingTop: space(1), paddingBottom: space(2), gap: space(2) }}
    >
      <View style={layout.spread}>
        <Words as="label" tone="secondary">
          {t('home.setup')}
        </Words>
        <Tap
          aria-label={t('home.changeSetup')}
          onPress={() => goToTab('Settings')}
          style={layout.row}
          testID="change-setup"
        >
          <LinkText>{t('home.change')}</LinkText>
        </Tap>
      </View>
      <Stats
        stats={[
          { label: t('home.callers'), value: setup.callers },
          { label: t('home.wpm'), value: setup.baseWpm },
          { label: t('home.length'), value: clockText(setup.runLengthSec) },
        ]}
      />
      {/* Each phrase is a chip, so that lines break only between phrases. */}
      <View accessible style={styles.chips} testID="home-summary">
        {summary.split(' · ').map((phrase, i) => (
          <Words key={i} as="caption" tone="secondary" style={styles.chip}>
            {phrase}
          </Words>
        ))}
      </View>
      <CurrentBest setup={setup} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space(1),
  },
  chip: {
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: corner.small,
    backgroundColor: tint.hairline,
  },
});
