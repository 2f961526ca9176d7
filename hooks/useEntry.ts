import { useState } from 'react';

import type { Verdict } from '@/core/pileup/pileup';
import { buzzRight, buzzWrong } from '@/services/device/haptics';
import { useRun } from '@/store/useRun';

/** A verdict, numbered so that the same one twice is shown twice. */
export type Feedback = Verdict & { serial: number };

export function useEntry(): {
  feedback: Feedback | null;
  submit: (typed: string) => void;
} {
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  return {
    feedback,
    submit(typed) {
      const verdict = useRun.getState().enter(typed);
      if (!verdict) return;
      (verdict.kind === 'copied' ? buzzRight : buzzWrong)();
      setFeedback((last) => ({ ...verdict, serial: (last?.serial ?? 0) + 1 }));
    },
  };
}
