import { useProgress } from '@/components/progress/useProgress';
import type { CourseRecord } from '@/core/courses/nextStep';
import { bestCountsIn } from '@/core/courses/passes';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useSetting } from '@/hooks/useSetting';

/** The operator's course and passes. Until the history is read, it has no runs. */
export function useCourseRecord(): CourseRecord {
  const [course] = useSetting('course');
  // Reading a long history would hold up Home's best, so it comes after.
  const overview = useProgress(useBestIsRead()).data?.overview;
  const counts = bestCountsIn(overview?.groups ?? []);
  return { course, counts, recent: overview?.recent ?? [] };
}
