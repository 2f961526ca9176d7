import { t } from '@/i18n';
import { ErrorReply, Unreachable } from '@/services/api/failure';
import { isFull } from '@/services/storage/isFull';

/** Why an action failed: the server's words, the network, or this device. */
export function problemText(error: Error): string {
  if (error instanceof ErrorReply) return error.message || t('account.busy');
  if (isFull(error)) return t('storage.full.refused');
  const unreachable = error instanceof Unreachable;
  return t(unreachable ? 'common.offline' : 'common.deviceError');
}
