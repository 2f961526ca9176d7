import { whyUncounted } from '@/core/kinds';
import { isAccount } from '@/core/publishing';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { kindText, momentText } from '@/i18n/format';
import { stageOf, type EntryStage } from '@/services/api/attempts';
import type { PendingPublish } from '@/services/storage/publishQueue';
import type { Profile } from '@/services/storage/signInRecord';

/** Who is signed in, and whether the device has a network. */
export interface Connection {
  profile: Profile | null;
  lapsed: boolean;
  /** The server does not know the account that is signed in. */
  unknown: boolean;
  online: boolean;
}

export interface PublishState {
  text: string;
  action?: 'publish' | 'claim' | 'retry' | 'account' | 'password' | 'board';
  /** The run is being sent at this moment. */
  busy?: boolean;
  /** It is not published, although the operator asked for that. */
  wrong?: boolean;
}

/** What the server has said of a run. */
interface ServerAnswers {
  /** The operator has a row on the board of the run's tape. */
  hasTapeRow?: boolean;
  /** The server does not know the other account that holds the run. */
  holderUnknown?: boolean;
}

const lapseState = ({ unknown }: Connection, queued = false): PublishState =>
  unknown
    ? { text: t('publish.unknown'), action: 'account', wrong: true }
    : {
        text: t(queued ? 'publish.lapsedQueue' : 'publish.lapsed'),
        action: 'password',
        wrong: queued,
      };

function entryState(
  entry: PendingPublish,
  connection: Connection,
): PublishState {
  const { profile, lapsed, online } = connection;
  if (entry.userId !== profile?.userId) {
    return { text: t('publish.otherQueue'), action: 'account' };
  }
  if (lapsed) return lapseState(connection, true);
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
  return connection.lapsed ? lapseState(connection) : undefined;
}

/** Says whose a run was, for an operator who may claim it. */
function formerOwnerText({ owner, log }: Run): string {
  if (isAccount(owner)) return t('publish.whose.unknown');
  if (owner) return t('publish.whose.deleted');
  // A run with no record is from before owners were stored.
  return t(log ? 'publish.whose.guest' : 'publish.whose.nobody');
}

function readyText(run: Run, callsign: string): string {
  if (run.log === null) return t('publish.readyUnrecorded', { callsign });
  if (run.heardBefore) return t('publish.readyLater', { callsign });
  return kindText(run.setup, 'ready', { callsign });
}

/** Where a run stands that has been queued or sent, if it has. */
function sentState(
  run: Run,
  pending: PendingPublish | null,
  connection: Connection,
): PublishState | undefined {
  if (run.published) {
    const context = run.log === null ? 'unrecorded' : undefined;
    return { text: t('publish.published', { context }), action: 'board' };
  }
  if (pending) return entryState(pending, connection);
  if (run.unlisted?.reason === 'removed')
    return { text: kindText(run.setup, 'removed') };
}

/** What a complete run's review says of publishing, and what it offers. */
export function publishState(
  run: Run,
  pending: PendingPublish | null,
  connection: Connection,
  { hasTapeRow, holderUnknown }: ServerAnswers = {},
): PublishState {
  const { profile } = connection;
  const never = whyUncounted(run, 'publishing');
  if (never) return { text: t(`publish.never.${never}`, { defaultValue: '' }) };
  const isOwn = run.owner === profile?.userId;
  if (isOwn && connection.unknown) return lapseState(connection);
  // What became of a run on another database says nothing of this one.
  if (!holderUnknown) {
    const sent = sentState(run, pending, connection);
    if (sent) return sent;
    if (!isOwn && isAccount(run.owner))
      return { text: t('publish.otherOwner') };
  }
  if (!profile) return { text: t('publish.signIn'), action: 'account' };
  if (connection.lapsed) return lapseState(connection);
  if (hasTapeRow) return { text: t('publish.hasTapeRow'), action: 'board' };
  const { callsign } = profile;
  if (!callsign) return { text: t('publish.needsCallsign'), action: 'account' };
  const text = readyText(run, callsign);
  if (!isOwn) {
    const whose = formerOwnerText(run);
    return { text: t('publish.claim', { whose, text }), action: 'claim' };
  }
  if (run.unlisted?.reason !== 'refused') return { text, action: 'publish' };
  const refusal = t('publish.refused', { message: run.unlisted.message });
  return { text: refusal, action: 'retry', wrong: true };
}
