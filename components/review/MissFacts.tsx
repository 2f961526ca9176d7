import type { ReactElement } from 'react';

import { missFacts, type MissFact } from '@/core/review/misses';
import type { CallerResult, Run } from '@/core/run';
import { t } from '@/i18n';

import { momentInRun } from './momentInRun';
import { Spelled } from './Spelled';

/** A caller with unlimited repeats can outlast dozens of copies. */
const MOST_NAMED = 3;

/** Which of a caller's sends a fact is about, as the start of a sentence. */
function whichSends(count: number, total: number): string {
  if (total === 1) return t('review.fact.onlySend');
  if (count === total) return t('review.fact.everySend');
  return t('review.fact.someSends', { some: count, total });
}

function wordsFor(fact: MissFact, total: number): [string, string[]?] {
  if (fact.kind === 'late') {
    return [t('review.fact.late', { time: momentInRun(fact.atMs) })];
  }
  const sends = whichSends(fact.sends, total);
  if (fact.kind === 'clear') return [t('review.fact.clear', { sends })];
  if (fact.kind === 'covered') {
    return [t('review.fact.covered', { ...fact, sends }), [fact.by]];
  }
  const { copying } = fact;
  return copying.length > MOST_NAMED
    ? [t('review.fact.busyMany', { sends, others: copying.length })]
    : [t('review.fact.busy', { sends, calls: copying.join(', ') }), copying];
}

/** What the record shows of a missed caller, a sentence for each fact. */
export function MissFacts({
  caller,
  run,
}: {
  caller: CallerResult;
  run: Run;
}): ReactElement[] {
  const facts = missFacts(caller, run).filter(
    ({ kind }) => kind !== 'clear' || run.setup.callers > 1,
  );
  return facts.map((fact) => {
    const [text, calls = []] = wordsFor(fact, caller.sends.length);
    return (
      <Spelled key={fact.kind} as="caption" tone="secondary" calls={calls}>
        {text}
      </Spelled>
    );
  });
}
