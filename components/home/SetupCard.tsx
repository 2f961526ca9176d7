import type { ReactElement } from 'react';
import { View } from 'react-native';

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
import { layout, space } from '@/theme/look';

import { CurrentBest } from './CurrentBest';
import { LinkText } from './LinkText';
import { Phrases } from './Phrases';

/** The name of one of the app's exercises stands for its finer options. */
function worthNaming(setup: RunSettings): Setup & Partial<PracticeOptions> {
  if (!builtInOf(setup)) return setup;
  const { manners, farnsworthWpm, callSource } = setup;
  return { ...setupOf(setup), manners, farnsworthWpm, callSource };
}

export function SetupCard({ setup }: { setup: RunSettings }): ReactElement {
  const goToTab = useGoToTab();
  const listName = useListName(setup);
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
      <Phrases
        text={dotted(
          kindName(setup),
          setupDetail(worthNaming(setup), listName),
          listeningText(setup),
        )}
      />
      <CurrentBest setup={setup} />
    </Card>
  );
}
