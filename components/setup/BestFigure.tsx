import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import type { Scored } from '@/core/bests/group';
import type { FullSetup } from '@/core/settings';
import { t } from '@/i18n';
import {
  dayText,
  dotted,
  figureText,
  kindText,
  listeningText,
} from '@/i18n/format';
import { layout } from '@/theme/look';

interface Props {
  setup: FullSetup;
  best: Scored | null;
  runCount: number;
}

/** A setup's personal best, or the invitation to set one. */
export function BestFigure({ setup, best, runCount }: Props): ReactElement {
  return (
    <View style={[layout.fill, layout.tight]}>
      <View style={layout.row}>
        <Icon name={best ? 'trophy' : 'trophy-outline'} tone="gold" size={16} />
        <Words as="label" tone="secondary" style={layout.fill}>
          {t('setup.best')}
        </Words>
      </View>
      <Words as={best ? 'hero' : 'title'} tone={best ? 'gold' : 'text'}>
        {best ? figureText(setup, best.figure) : kindText(setup, 'noBest')}
      </Words>
      <Words as="small" tone="muted">
        {best
          ? dotted(
              dayText(best.startedAt),
              t('common.runs', { count: runCount }),
              listeningText(best),
            )
          : kindText(setup, 'noBestHint')}
      </Words>
    </View>
  );
}
