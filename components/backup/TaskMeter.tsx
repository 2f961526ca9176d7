import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

interface Props {
  doing: string;
  /** Nothing is shown while this is null. */
  share: number | null;
}

export function TaskMeter({ doing, share }: Props): ReactElement | null {
  if (share === null) return null;
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={doing}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tight}
    >
      <Words as="small" tone="secondary">
        {t('backup.progress', { doing, percent })}
      </Words>
      <Meter share={share} />
    </View>
  );
}
