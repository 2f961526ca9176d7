import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Stats } from '@/components/common/Stats';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { Settings } from '@/core/settings';
import { useGoToTab } from '@/hooks/routes';
import { t } from '@/i18n';
import { clockText, listeningText, setupDetail } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { PileupArt } from './PileupArt';

export function SetupCard({ settings }: { settings: Settings }): ReactElement {
  const goToTab = useGoToTab();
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
          { label: t('home.callers'), value: settings.callers },
          { label: t('home.wpm'), value: settings.baseWpm },
          { label: t('home.length'), value: clockText(settings.runLengthSec) },
        ]}
      />
      <View>
        <Words as="small" tone="secondary" centred>
          {setupDetail(settings)}
        </Words>
        <Words as="small" tone="muted" centred>
          {listeningText(settings)}
        </Words>
      </View>
      <PileupArt callers={settings.callers} />
    </Card>
  );
}
