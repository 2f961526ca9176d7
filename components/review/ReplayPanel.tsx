import type { ReactElement } from 'react';

import { Choices } from '@/components/common/Choices';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { PlayerNotices } from '@/components/common/SoundNotices';
import { Words } from '@/components/common/Words';
import { REPLAY_MODES } from '@/core/track/replay';
import type { Replay } from '@/hooks/useReplay';
import { t } from '@/i18n';

import { momentInRun } from './momentInRun';

export function ReplayPanel({
  choice,
  player,
  play,
}: Replay): ReactElement | null {
  if (!choice) return null;
  const count = (choice.passage ?? choice.caller.sends).length;
  if (count === 0) return <Words tone="muted">{t('review.neverSent')}</Words>;
  const playing = player.playing !== null;
  return (
    <>
      <Choices
        name={t('review.replayMode')}
        options={REPLAY_MODES}
        labelOf={(mode) => t(`review.mode.${mode}`)}
        value={choice.mode}
        quiet
        onChange={(mode) => play({ ...choice, mode })}
      />
      {!choice.passage && (
        <Words as="small" tone="secondary">
          {t('review.sentAt', {
            time: momentInRun(choice.caller.sends[choice.send]!),
            number: choice.send + 1,
            count,
          })}
        </Words>
      )}
      <PillRow>
        <Pill
          label={t(playing ? 'review.stop' : 'review.play')}
          icon={playing ? 'stop' : 'play'}
          onPress={() => (playing ? player.stop() : play(choice))}
        />
        {!choice.passage && count > 1 && (
          <Pill
            label={t('review.next')}
            icon="play-skip-forward"
            onPress={() => play({ ...choice, send: (choice.send + 1) % count })}
          />
        )}
      </PillRow>
      <PlayerNotices {...player} />
    </>
  );
}
