import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PlayerNotices } from '@/components/common/SoundNotices';
import { StartButton } from '@/components/common/StartButton';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { drillPlan } from '@/core/kinds/drill';
import { weakSpotsId } from '@/core/progress/drill';
import {
  MOST_CONFUSIONS,
  type ConfusionTrend,
} from '@/core/progress/weakSpots';
import { confusionKey, type Confusion } from '@/core/review/confusions';
import { charactersTrack } from '@/core/track/listen';
import { usePlayer } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

type Shown = Confusion | ConfusionTrend;

function trendText(confusion: Shown): string {
  const where = confusion.inExchange ? 'exchanges' : 'calls';
  if (!('percent' in confusion)) return t(`progress.confusions.in.${where}`);
  const { sent, percent, earlierPercent } = confusion;
  return dotted(
    t(`progress.confusions.rate.${where}`, { percent, sent }),
    earlierPercent !== null &&
      t('progress.confusions.earlier', { percent: earlierPercent }),
  );
}

function DrillButton({ confusion }: { confusion: Confusion }): ReactElement {
  const settings = useSettings((state) => state.settings);
  return (
    <StartButton
      plan={drillPlan(settings, weakSpotsId([confusion], []))}
      label={t('progress.confusions.drill', { ...confusion })}
      icon="barbell-outline"
      large={false}
    />
  );
}

interface Props {
  title: string;
  /** Most frequent first. */
  confusions: Shown[];
}

/** A tap on a confusion plays its two characters, and offers their drill. */
export function Confusions({ title, confusions }: Props): ReactElement | null {
  const player = usePlayer<string>();
  const [chosen, setChosen] = useState<string>();

  function hear(confusion: Confusion): void {
    const { settings } = useSettings.getState();
    const { sent, typed } = confusion;
    setChosen(confusionKey(confusion));
    player.play(confusionKey(confusion), () =>
      charactersTrack([sent, typed], settings.baseWpm, settings),
    );
  }

  const row = (confusion: Shown): ReactElement => {
    const pair = confusionKey(confusion);
    return (
      <View key={pair} style={layout.tight}>
        <Tap
          onPress={() => hear(confusion)}
          aria-expanded={pair === chosen}
          style={layout.row}
          testID="confusion"
        >
          <Icon
            name={
              pair === player.playing ? 'volume-high' : 'play-circle-outline'
            }
          />
          <View style={layout.fill}>
            <View style={layout.spread}>
              <Words as="small" tone="secondary">
                <Words as="call">{confusion.sent}</Words>
                {`  ${t('progress.confusions.typedAs')}  `}
                <Words as="call" tone="wrong">
                  {confusion.typed}
                </Words>
              </Words>
              <Words as="small">
                {t('progress.confusions.times', { count: confusion.count })}
              </Words>
            </View>
            <Words as="caption" tone="muted">
              {trendText(confusion)}
            </Words>
          </View>
        </Tap>
        {pair === chosen && (
          <>
            <DrillButton confusion={confusion} />
            <PlayerNotices {...player} />
          </>
        )}
      </View>
    );
  };

  if (confusions.length === 0) return null;
  return (
    <Card style={layout.tight}>
      <Words as="strong">{title}</Words>
      <Words as="small" tone="muted">
        {t('progress.confusions.hint')}
      </Words>
      {confusions.slice(0, MOST_CONFUSIONS).map(row)}
    </Card>
  );
}
