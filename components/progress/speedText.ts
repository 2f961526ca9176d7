import type { CopySpeed } from '@/core/progress/copySpeed';
import { t } from '@/i18n';

export const speedText = (speed: CopySpeed): string =>
  speed.kind === 'tooFew'
    ? t('progress.speed.tooFew')
    : t(`progress.speed.${speed.kind}`, { wpm: speed.wpm });

/** What follows a figure. A bound, or no figure, has no margin. */
export const marginText = (speed: CopySpeed): string =>
  speed.kind === 'measured'
    ? t('progress.speed.margin', { wpm: speed.marginWpm })
    : '';

export const speedName = (spaced: boolean): string =>
  t(spaced ? 'progress.speed.spacedName' : 'progress.speed.name');
