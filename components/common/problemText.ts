import { t } from '@/i18n';
import { Refusal, Unreachable } from '@/services/api/failure';

/** Why an action failed: the server's words, the network, or this device. */
export function problemText(error: Error): string {
  if (error instanceof Refusal && error.message) return error.message;
  const online = error instanceof Refusal || error instanceof Unreachable;
  return t(online ? 'common.offline' : 'common.deviceError');
}
