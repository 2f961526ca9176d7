import { PAGE_SIZE, type OwnScore } from '@/core/api/scores';
import { refetch, queryClient } from '@/services/queryClient';
import { history } from '@/services/storage/device';

import { unlistedAs } from './publisher';
import { api } from './server';

/** Marks these scores' runs as removed, where this device has them. */
async function noteRemoved(scores: OwnScore[]): Promise<void> {
  queryClient.removeQueries({ queryKey: ['leaderboard'], type: 'inactive' });
  refetch('leaderboard', 'ownScores');
  for (const score of scores) {
    const run = { ...score, id: score.runId };
    await history.notePublication(run, unlistedAs({ reason: 'removed' }));
  }
}

export async function withdrawScore(score: OwnScore): Promise<void> {
  await api.deleteScore(score.id);
  await noteRemoved([score]);
}

/** Wraps an account's deletion, which takes all its scores with it. */
export async function withdrawAllBy(
  deleteAccount: () => Promise<void>,
): Promise<void> {
  const scores: OwnScore[] = [];
  let page: OwnScore[];
  do {
    page = await api.ownScores(scores.length);
    scores.push(...page);
  } while (page.length === PAGE_SIZE.initial);
  await deleteAccount();
  await noteRemoved(scores);
}
