import type { Exercise } from '@/core/exercises';
import { t } from '@/i18n';

export const exerciseName = ({ id, name }: Exercise): string =>
  id ? t(`exercises.of.${id}.name`) : (name ?? t('exercises.custom'));
