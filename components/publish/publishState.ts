import { mayPublish } from '@/core/publishing';
import { isPublishable, type Run } from '@/core/run';
import { isDrill } from '@/core/settings';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { stageOf, type EntryStage } from '@/services/api/attempts';
import type { PendingPublish } from '@/services/storage/publishQueue';
import type { Profile } from '@/services/storage/signInRecord';

/** Who is signed in, and whether the device has a network. */
interface Connection {
  profile: Profile | null;
  online: boolean;
}

export interface PublishState {
  text: string;
  action?: 'publish' | 'retry' | 'account' | 'board';
  /** The run is being sent at this moment. */
  busy?: boolean;
  /** It is not published, although the operator asked for that. */
  wrong?: boolean;
}

function entryState(
  entry: PendingPublish,
  { profile, online }: Connection,
): PublishState {
  if (entry.userId !== profile?.userId) {
    return { text: t('publish.otherQueue'), action: 'account', wrong: true };
  }
  const stage = stageOf(entry);
  const message = entry.lastError || t('publish.unreachable');
  if (stage === 'failed') {
    const text = t('publish.failed', { message });
    return { text, action: 'retry', wrong: true };
  }
  if (!online) return { text: t('publish.offline') };
  if (stage === 'due') return { text: t('publish.sending'), busy: true };
  if (stage === 'paused') {
    const time = momentText(new Date(entry.notBefore).toISOString());
    return { text: t('publish.paused', { time }), wrong: true };
  }
  const text = t('publish.retrying', { message });
  return { text, action: 'retry', wrong: true };
}

/** Of several entries, the first at one of these stages speaks for all. */
const TELLING: EntryStage[] = ['due', 'paused', 'failed', 'waiting'];

export function queueState(
  entries: PendingPublish[],
  connection: Connection,
): PublishState | undefined {
  const [entry] = TELLING.flatMap((stage) =>
    entries.filter((each) => stageOf(each) === stage),
  );
  return entry && entryState(entry, connection);
}

/** Where a run's score is listed, once it is published. */
export function listingOf(run: Run): 'tape' | 'replayed' | 'unrecorded' {
  if (run.setup.tape !== null) return 'tape';
  return run.log === null ? 'unrecorded' : 'replayed';
}

function whyNever({ setup, heardBefore, total }: Run): string {
  if (heardBefore) return t('publish.never.heardBefore');
  if (isDrill(setup)) return t('publish.never.drill');
  if (setup.mode === 'ladder') return t('publish.never.ladder');
  return t(total > 0 ? 'publish.never.options' : 'publish.never.noCopy');
}

/** What a complete run's review says of publishing, and what it offers. */
export function publishState(
  run: Run,
  pending: PendingPublish | null,
  connection: Connection,
): PublishState {
  const { profile } = connection;
  const listing = listingOf(run);
  if (run.published) {
    return { text: t(`publish.published.${listing}`), action: 'board' };
  }
  if (pending) return entryState(pending, connection);
  if (run.unlisted?.reason === 'removed') return { text: t('publish.removed') };
  if (!isPublishable(run)) {
    return {
      text: whyNever(run),
      ...(listing === 'tape' && { action: 'board' }),
    };
  }
  if (!profile) return { text: t('publish.signIn'), action: 'account' };
  if (!mayPublish(run, profile.userId))
    return { text: t('publish.otherOwner') };
  const { callsign } = profile;
  if (run.unlisted) {
    return {
      text: t('publish.refused', { message: run.unlisted.message }),
      action: callsign ? 'retry' : 'account',
      wrong: true,
    };
  }
  return callsign
    ? { text: t(`publish.ready.${listing}`, { callsign }), action: 'publish' }
    : { text: t('publish.needsCallsign'), action: 'account' };
}
