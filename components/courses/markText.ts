import type { CourseStep } from '@/core/courses/courses';
import { kindOf } from '@/core/kinds';
import { t } from '@/i18n';

/** Words about a step's mark, which on air counts contacts and otherwise calls. */
export const markText = (
  key: 'goal' | 'short' | 'made',
  { setup, mark }: CourseStep,
  good?: number,
): string =>
  t(`courses.${kindOf(setup).twoWay ? 'contacts' : 'calls'}.${key}`, {
    mark,
    good,
  });
