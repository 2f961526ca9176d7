import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { problemText } from '@/components/common/problemText';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { useConnection, usePublishState } from './usePublishState';

/** It stays open until the server has answered, so that a refusal is seen. */
function PublishSheet({
  run,
  callsign,
}: {
  run: Run;
  callsign: string;
}): ReactElement {
  const { publish, askAbout } = usePublishing();
  const { online, lapsed } = useConnection();
  const state = usePublishState(run);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => publish(run),
  });
  const close = (): void => askAbout(null);
  // No answer is coming while the device is offline or the sign-in has lapsed.
  const waits = !online || lapsed;
  const done = state.action === 'board' || (isSuccess && waits);
  useEffect(() => {
    if (done) askAbout(null);
  }, [done, askAbout]);

  const amount = kindText(run.setup, 'amount', { count: run.total });
  const problem = error ? problemText(error) : state.wrong && state.text;
  const sent = isPending || isSuccess;
  return (
    <Sheet title={t('publish.askTitle')} onClose={close}>
      <Words tone="secondary">
        {kindText(run.setup, 'ask', { amount, callsign })}
      </Words>
      {problem && <Notice text={problem} />}
      <PillRow>
        <Pill
          label={t(sent ? 'common.close' : 'publish.notNow')}
          onPress={close}
        />
        {(!state.wrong || state.action === 'retry') && (
          <Pill
            label={t(state.wrong ? 'common.retry' : 'publish.publish')}
            onPress={mutate}
            busy={sent && !state.wrong}
            filled
          />
        )}
      </PillRow>
    </Sheet>
  );
}

/** The "Publish?" sheet, for the run that has just ended in prompt mode. */
export function PublishPrompt({
  run,
  unsaved,
}: {
  run: Run;
  unsaved: boolean;
}): ReactElement | null {
  const { askingAbout, askAbout } = usePublishing();
  const callsign = useAccount(({ profile }) => profile?.callsign);
  useEffect(() => () => askAbout(null), [askAbout]);
  if (askingAbout !== run.id || !callsign || unsaved) return null;
  return <PublishSheet run={run} callsign={callsign} />;
}
