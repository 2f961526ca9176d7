import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StartButton } from '@/components/common/StartButton';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

/** What Progress shows before the first run. */
export function NoProgress(): ReactElement {
  const settings = useSettings((state) => state.settings);
  return (
    <>
      <Card style={layout.centre} testID="progress-empty">
        <Icon name="trending-up" tone="gold" size={48} />
        <Words tone="secondary" centred>
          {t('progress.empty')}
        </Words>
      </Card>
      <StartButton
        plan={{ setup: settings }}
        label={t('progress.start')}
        icon="play"
      />
    </>
  );
}
