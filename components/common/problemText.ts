import { t } from '@/i18n';
import { ErrorReply, Unreachable } from '@/services/api/failure';

/** Why an action failed: the server's words, the network, or this device. */
export function problemText(error: Error): string {
  if (error instanceof ErrorReply) return error.message || t('account.busy');
  const unreachable = error instanceof Unreachable;
  return t(unreachable ? 'common.offline' : 'common.deviceError');
}
