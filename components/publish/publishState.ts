import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { hasGivenUp } from '@/services/api/publisher';
import type { PendingPublish } from '@/services/storage/publishQueue';
import type { Profile } from '@/services/storage/signInRecord';

interface Facts {
  run: Run;
  pending: PendingPublish | null;
  profile: Profile | null;
  online: boolean;
}

interface PublishState {
  text: string;
  action?: 'publish' | 'retry' | 'account' | 'leaderboard';
  wrong?: boolean;
}

function queued(
  pending: PendingPublish,
  { profile, online }: Facts,
): PublishState {
  const message = pending.lastError || t('common.offline');
  if (pending.userId !== profile?.userId) {
    return { text: t('publish.paused'), action: 'account' };
  }
  if (hasGivenUp(pending)) {
    return {
      text: t('publish.failed', { message }),
      action: 'retry',
      wrong: true,
    };
  }
  if (!online) return { text: t('publish.offline') };
  if (pending.attempts === 0) return { text: t('publish.queued') };
  return { text: t('publish.retrying', { message }), action: 'retry' };
}

export function publishState(facts: Facts): PublishState {
  const { run, pending, profile } = facts;
  if (run.published)
    return { text: t('publish.published'), action: 'leaderboard' };
  if (pending) return queued(pending, facts);
  if (run.unlisted?.reason === 'removed') return { text: t('publish.removed') };
  if (run.unlisted) {
    return {
      text: t('publish.refused', { message: run.unlisted.message }),
      action: profile?.callsign ? 'retry' : 'account',
      wrong: true,
    };
  }
  if (!profile) return { text: t('publish.signIn'), action: 'account' };
  const { callsign } = profile;
  return callsign
    ? { text: t('publish.ready', { callsign }), action: 'publish' }
    : { text: t('publish.needsCallsign'), action: 'account' };
}
