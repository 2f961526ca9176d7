import { useEffect, useState, type ReactElement } from 'react';

import type { Player } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { watchMuted } from '@/services/device/volume';

import { Notice } from './Notice';

/** Mount it only while sound plays: on iOS, watching takes the audio session. */
export function MutedNotice(): ReactElement | null {
  const [muted, setMuted] = useState(false);
  useEffect(() => watchMuted(setMuted), []);
  return muted ? <Notice text={t('common.muted')} /> : null;
}

export function NoSoundNotice({
  detail,
  retry,
}: NonNullable<Player<unknown>['failure']>): ReactElement {
  return (
    <Notice
      title={t('common.noSound')}
      text={
        detail === null
          ? t('common.silentDevice')
          : t('common.deviceReported', { detail })
      }
      onAction={retry}
    />
  );
}

export function PlayerNotices({
  playing,
  failure,
}: Pick<Player<unknown>, 'playing' | 'failure'>): ReactElement | null {
  if (failure) return <NoSoundNotice {...failure} />;
  return playing === null ? null : <MutedNotice />;
}
