import { whyUncounted } from '@/core/kinds';
import { mayPublish } from '@/core/publishing';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { kindText, momentText } from '@/i18n/format';
import { stageOf, type EntryStage } from '@/services/api/attempts';
import type { PendingPublish } from '@/services/storage/publishQueue';
import type { Profile } from '@/services/storage/signInRecord';

/** Who is signed in, and whether the device has a network. */
interface Connection {
  profile: Profile | null;
  lapsed: boolean;
  online: boolean;
}

export interface PublishState {
  text: string;
  action?: 'publish' | 'retry' | 'account' | 'password' | 'board';
  /** The run is being sent at this moment. */
  busy?: boolean;
  /** It is not published, although the operator asked for that. */
  wrong?: boolean;
}

const askForPassword = (): PublishState => ({
  text: t('publish.lapsed'),
  action: 'password',
});

function entryState(
  entry: PendingPublish,
  { profile, lapsed, online }: Connection,
): PublishState {
  if (entry.userId !== profile?.userId) {
    return { text: t('publish.otherQueue'), action: 'account' };
  }
  if (lapsed)
    return { text: t('publish.lapsedQueue'), action: 'password', wrong: true };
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
  if (entry) return entryState(entry, connection);
  return connection.lapsed ? askForPassword() : undefined;
}

/** What a complete run's review says of publishing, and what it offers. */
export function publishState(
  run: Run,
  pending: PendingPublish | null,
  connection: Connection,
  hasTapeRow = false,
): PublishState {
  const { profile } = connection;
  const unrecorded = run.log === null;
  if (run.published) {
    return {
      text: t(unrecorded ? 'publish.publishedUnrecorded' : 'publish.published'),
      action: 'board',
    };
  }
  if (pending) return entryState(pending, connection);
  if (run.unlisted?.reason === 'removed')
    return { text: kindText(run.setup, 'removed') };
  const never = whyUncounted(run, 'publishing');
  if (never) {
    return {
      text: t(`publish.never.${never}`, { defaultValue: '' }),
    };
  }
  if (!profile) return { text: t('publish.signIn'), action: 'account' };
  if (!mayPublish(run, profile.userId))
    return { text: t('publish.otherOwner') };
  if (connection.lapsed) return askForPassword();
  if (hasTapeRow) return { text: t('publish.hasTapeRow'), action: 'board' };
  const { callsign } = profile;
  if (run.unlisted) {
    return {
      text: t('publish.refused', { message: run.unlisted.message }),
      action: callsign ? 'retry' : 'account',
      wrong: true,
    };
  }
  const text = unrecorded
    ? t('publish.readyUnrecorded', { callsign })
    : run.heardBefore
      ? t('publish.readyLater', { callsign })
      : kindText(run.setup, 'ready', { callsign });
  return callsign
    ? { text, action: 'publish' }
    : { text: t('publish.needsCallsign'), action: 'account' };
}
