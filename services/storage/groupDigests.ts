import * as z from 'zod';

import { oldestFirst, type GroupIndex } from '@/core/bests/group';
import { DIGEST_VERSION, digestOf, type Digest } from '@/core/progress/digest';
import type { Run } from '@/core/run';
import { fullSetupOf, type FullSetup } from '@/core/settings';

import { refIn, runKey } from './keys';
import { storedFullSetup } from './setupRow';

/** A page holds this many digests, and a step of reading makes as many. */
export const PAGE_RUNS = 50;

/** A page of another version does not pass, and so is made again. */
export const digestPageRow = z.object({
  version: z.literal(DIGEST_VERSION),
  setup: storedFullSetup,
  digests: z.custom<Digest[]>(
    (list) => Array.isArray(list) && list.every((each) => each?.startedAt),
  ),
});
type DigestPage = z.infer<typeof digestPageRow>;
export type PageChange = [key: string, page: DigestPage];

/** What the catalogue holds in memory of one group. */
export class GroupDigests {
  /** By id, what each run that has been read came to. */
  readonly read = new Map<string, Digest | 'damaged' | 'newer'>();
  /** The ids of the other stored runs. */
  readonly unread = new Set<string>();
  readonly pages = new Map<string, DigestPage>();
  private setup: FullSetup | null = null;
  private sorted: GroupIndex<Digest> | undefined;

  /** The keys of its runs begin with `prefix`. */
  constructor(readonly prefix: string) {}

  enter(id: string, found: Digest | 'damaged' | 'newer' | 'missing'): void {
    if (found !== 'missing') this.read.set(id, found);
    this.unread.delete(id);
    this.sorted = undefined;
  }

  takePage(key: string, page: DigestPage): void {
    this.setup = page.setup;
    this.pages.set(key, page);
    page.digests.forEach((digest) => this.enter(digest.id, digest));
  }

  /** Returns the page that changed, if any. A checkpoint is on no page. */
  add(run: Run): PageChange[] {
    const digest = digestOf(run);
    const setup = (this.setup ??= fullSetupOf(run.setup));
    this.enter(run.id, digest);
    if (run.ending === 'unfinished') return [];
    const key =
      Array.from(this.pages.keys()).find(
        (each) => this.pages.get(each)!.digests.length < PAGE_RUNS,
      ) ?? runKey('digests', run);
    const others = this.pages.get(key)?.digests ?? [];
    const digests = others.filter(({ id }) => id !== run.id).concat(digest);
    const page: DigestPage = { version: DIGEST_VERSION, setup, digests };
    this.pages.set(key, page);
    return [[key, page]];
  }

  index(): GroupIndex<Digest> {
    if (this.sorted) return this.sorted;
    const { id, ...group } = refIn(this.prefix);
    const runs: Digest[] = [];
    const unreadable = { damaged: 0, newer: 0 };
    this.read.forEach((found) =>
      typeof found === 'string' ? unreadable[found]++ : runs.push(found),
    );
    runs.sort(oldestFirst);
    return (this.sorted = { ...group, ...unreadable, setup: this.setup, runs });
  }
}
