import { EVENTS } from '@/core/onAir/events';
import type { Preview } from '@/core/onAir/intent';
import type { OnAirFigures } from '@/core/onAir/onAirGame';
import type { RunSettings } from '@/core/settings';
import { t } from '@/i18n';
import { spelled } from '@/i18n/format';

export const partsText = (parts: readonly string[]): string =>
  parts.map((part) => t(`onAir.part.${part}`, part)).join(t('onAir.and'));

/** Says what Enter will do now, or why it will do nothing. */
export function enterText(
  preview: Preview,
  figures: OnAirFigures,
  { exchange }: Pick<RunSettings, 'exchange'>,
): string {
  const parts = EVENTS[exchange].parts.map(({ name }) => name);
  const { unanswered, waiting } = figures;
  const call = figures.working ?? figures.called;
  const isCalling = figures.called !== null && figures.unsent > 0;
  const mend = t('onAir.enter.mend', {
    parts: partsText(parts),
    context: exchange,
  });
  switch (preview.to) {
    case 'refuse':
      if (preview.why === 'waiting')
        return t('onAir.enter.waiting', { waiting });
      if (preview.why === 'unfinished' && isCalling) return mend;
      return preview.why === 'unfinished'
        ? t('onAir.enter.unfinished', { parts: partsText(preview.missing) })
        : t(`onAir.enter.${preview.why}`, preview);
    case 'askAgain':
      if (unanswered) return t('onAir.enter.unanswered', { unanswered });
      if (!call) return t('onAir.enter.askAgain');
      if (isCalling) return mend;
      return parts.length > 0
        ? t('onAir.enter.awaitExchange', {
            parts: partsText(parts),
            context: exchange,
          })
        : t('onAir.enter.awaitCall');
    case 'callCq':
      return t(
        figures.working ? 'onAir.enter.dropContact' : 'onAir.enter.callCq',
      );
    case 'log':
      return t('onAir.enter.log', {
        ...preview,
        call: preview.call ?? call,
      });
    case 'work':
      return t('onAir.enter.work', {
        ...preview,
        context: preview.exchange && 'ahead',
      });
    default:
      return t(`onAir.enter.${preview.to}`, preview);
  }
}

/** Whom you are working and what you last sent, for a screen reader. */
export const contactText = ({ working, lastSent = '' }: OnAirFigures): string =>
  t(working ? 'onAir.contact_working' : 'onAir.contact', {
    working: spelled(working ?? ''),
    lastSent: spelled(lastSent),
  });
