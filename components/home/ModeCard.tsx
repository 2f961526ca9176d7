import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { Words } from '@/components/common/Words';
import { OneEar } from '@/components/settings/OneEar';
import { MODE_NAMES } from '@/constants/settings';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { space } from '@/theme/look';

const MODES = MODE_NAMES.map((value) => ({
  value,
  label: t(`home.mode.${value}`),
}));

/** What to play, what to do in it, and how a newcomer is listening. */
export function ModeCard({
  tapesShown,
  showTapes,
}: {
  tapesShown: boolean;
  showTapes: (shown: boolean) => void;
}): ReactElement {
  const [chosen, choose] = useSetting('mode');
  const mode = tapesShown ? 'tape' : chosen;
  return (
    <Card style={{ paddingBottom: space(1), gap: space(2) }}>
      <Choices
        name={t('home.modeName')}
        options={MODES}
        value={mode}
        onChange={(next) => {
          showTapes(next === 'tape');
          if (next !== 'tape') choose(next);
        }}
        quiet
      />
      <Words>{t(`home.modeHint.${mode}`)}</Words>
      <OneEar />
    </Card>
  );
}
