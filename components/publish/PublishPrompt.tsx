import { useEffect, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

/** The "Publish?" sheet, for the run that has just ended in prompt mode. */
export function PublishPrompt({
  run,
  unsaved,
}: {
  run: Run;
  unsaved: boolean;
}): ReactElement | null {
  const { askingAbout, publish, askAbout } = usePublishing();
  const callsign = useAccount(({ profile }) => profile?.callsign);
  useEffect(() => () => askAbout(null), [askAbout]);
  if (askingAbout !== run.id || !callsign || unsaved) return null;
  const points = t('common.points', { count: run.total });
  return (
    <Confirm
      title={t('publish.askTitle')}
      body={t('publish.askBody', { points, callsign })}
      confirmLabel={t('publish.publish')}
      cancelLabel={t('publish.notNow')}
      onConfirm={() => publish(run)}
      onClose={() => askAbout(null)}
    />
  );
}
