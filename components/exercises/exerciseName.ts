import type { Exercise } from '@/core/exercises';
import { t } from '@/i18n';

/** Such as "Park activation", or "Park activation, 15 WPM" at a speed that is not its own. */
export function exerciseName({ id, name, atWpm }: Exercise): string {
  const own = id
    ? t(`exercises.of.${id}.name`)
    : (name ?? t('exercises.custom'));
  return atWpm ? `${own}, ${t('common.wpm', { wpm: atWpm })}` : own;
}
