import type { Tape } from '@/core/tape/tape';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

/** What a tape is called, given its name. The end of its code tells unnamed ones apart. */
export const tapeTitle = ({ daily, code }: Tape, name: string): string =>
  daily
    ? t('tape.daily', {
        speed: t(`tape.speed.${daily.speed}`),
        day: dateText(daily.day),
      })
    : name || t('tape.unnamed', { end: code.slice(-3) });
