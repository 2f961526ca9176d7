import type { ComponentType } from 'react';

import type { GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';
import type { useStack } from '@/hooks/routes';

type Stack = ReturnType<typeof useStack>;

/** How one kind of run is shown. Its words are in i18n/en/kinds.json. */
export interface KindView {
  /** Review's figures, beside the ring. */
  Headline: ComponentType<{ run: Run; gold: boolean }>;
  /** What Review offers to do with the result. */
  Actions?: ComponentType<{ run: Run }>;
  /** Review's cards of details. */
  Cards?: ComponentType<{ run: Run }>;
  /** A line more in each caller's row of Review. */
  CallerLine?: ComponentType<{ run: Run; call: string }>;
  /** The two lines that name a group of its runs in a list, given its list's or tape's name. */
  linesFor(setup: FullSetup, name?: string): [string, string];
  /** Opens the page of such a group. */
  openGroup(stack: Stack, group: GroupRef & { setup: FullSetup }): void;
  /** Opens the board on which a run's score belongs. */
  openBoard(stack: Stack, run: Run): void;
  /** Why Review shows this operator none of a run's calls, if that is so. */
  whyHidden?(run: Run, operator: string | null): string | null;
}
