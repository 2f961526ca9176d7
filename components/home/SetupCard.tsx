import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Stats } from '@/components/common/Stats';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { RunSettings } from '@/core/settings';
import { useGoToTab } from '@/hooks/routes';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { clockText, listeningText, setupDetail } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { PileupArt } from './PileupArt';
import { Presets } from './Presets';

export function SetupCard({ setup }: { setup: RunSettings }): ReactElement {
  const goToTab = useGoToTab();
  const listName = useListName(setup);
  return (
    <Card style={{ paddingTop: space(1) }}>
      <View style={layout.spread}>
        <Words as="label" tone="secondary">
          {t('home.setup')}
        </Words>
        <Tap
          aria-label={t('home.changeSetup')}
          onPress={() => goToTab('Settings')}
          style={layout.row}
        >
          <Words as="strong" tone="action">
            {t('home.change')}
          </Words>
          <Icon name="chevron-forward" size={16} />
        </Tap>
      </View>
      <Stats
        stats={[
          { label: t('home.callers'), value: setup.callers },
          { label: t('home.wpm'), value: setup.baseWpm },
          { label: t('home.length'), value: clockText(setup.runLengthSec) },
        ]}
      />
      {/* Above the text whose length they change, so that they stay put. */}
      <Presets />
      <View>
        <Words as="small" tone="secondary" centred>
          {setupDetail(setup, listName)}
        </Words>
        <Words as="small" tone="muted" centred>
          {listeningText(setup)}
        </Words>
      </View>
      <PileupArt callers={setup.callers} />
    </Card>
  );
}
