import { useProgress } from '@/components/progress/useProgress';
import type { CourseRecord } from '@/core/courses/nextStep';
import { bestCountsIn } from '@/core/courses/passes';
import { runSettingsOf } from '@/core/kinds';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useSettings } from '@/store/useSettings';

/** The operator's course and passes. Until the history is read, it has no runs. */
export function useCourseRecord(): CourseRecord {
  const settings = useSettings((state) => state.settings);
  // Reading a long history would hold up Home's best, so it comes after.
  const bestIsRead = useBestIsRead(runSettingsOf(settings));
  const overview = useProgress(bestIsRead).data?.overview;
  const counts = bestCountsIn(overview?.groups ?? []);
  return { course: settings.course, counts, recent: overview?.recent ?? [] };
}
