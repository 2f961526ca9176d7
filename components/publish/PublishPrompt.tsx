import { useEffect, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

interface Props {
  run: Run;
  unsaved: boolean;
}

/** Asks about the run that has just ended in prompt mode. Review shows what follows. */
export function PublishPrompt({ run, unsaved }: Props): ReactElement | null {
  const { askingAbout, askAbout, publish } = usePublishing();
  const callsign = useAccount(({ profile }) => profile?.callsign);
  useEffect(() => () => askAbout(null), [askAbout]);
  if (askingAbout !== run.id || !callsign || unsaved) return null;
  const amount = kindText(run.setup, 'amount', { count: run.total });
  return (
    <Confirm
      title={t('publish.askTitle')}
      body={kindText(run.setup, 'ask', { amount, callsign })}
      confirmLabel={t('publish.publish')}
      cancelLabel={t('publish.notNow')}
      onConfirm={() => publish(run)}
      onClose={() => askAbout(null)}
    />
  );
}
