import type { ComponentType, ReactElement } from 'react';

import type { RowProps } from '@/components/review/StationRow';
import type { Comparison } from '@/core/bests/comparison';
import type { RunSummary } from '@/core/bests/group';
import type { Listed } from '@/core/bests/listing';
import type { Send } from '@/core/pileup/send';
import type { GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';
import type { useStack } from '@/hooks/routes';

type Stack = ReturnType<typeof useStack>;

/** A row of one of Review's lists. The kind that makes the list draws it. */
export interface ReviewRow {
  /** The station that it is about, if there is one. */
  call?: string;
  /** What it plays, if not the station's sends one at a time. */
  passage?: Send[];
  draw(props: RowProps): ReactElement;
}

export type ListName =
  | 'callers'
  | 'missed'
  | 'mistyped'
  | 'entries'
  | 'contacts'
  | 'mistakes'
  | 'notWorked';

/** How one kind of run is shown. Its words are in i18n/en/kinds.json. */
export interface KindView {
  /** Review's figures, beside the ring. */
  Headline: ComponentType<{ run: Run; gold: boolean }>;
  /** The line under them that says how the total adds up. */
  Points?: ComponentType<{ run: Run }>;
  /** Where Review says that a run stands among its group's. */
  Ranking?: ComponentType<{ run: Run; comparison: Comparison; gold: boolean }>;
  /** The share that the ring shows; null if there is none yet. */
  ringPercent(run: Run): number | null;
  /** Review's lists, in order. It opens on the first. */
  listsOf(run: Run): Partial<Record<ListName, readonly ReviewRow[]>>;
  /** What Review offers to do with the result. */
  Actions?: ComponentType<{ run: Run }>;
  /** Review's cards of details. */
  Cards?: ComponentType<{ run: Run }>;
  /** The test id of the row that stands for a group of its runs. */
  rowTestID: string;
  /** Opens the page of such a group. */
  openGroup(stack: Stack, group: GroupRef & { setup: FullSetup }): void;
  /** The main button under the list of a group's runs. */
  GroupButton: ComponentType<{ group: Listed; pitchSpreadHz: number }>;
  /** What deleting a run means, where that is not a change of best. */
  deletionText?(run: RunSummary): string;
  /** Opens the board on which a run's score belongs. */
  openBoard(stack: Stack, run: Run): void;
  /** Why Review shows this operator none of a run's calls, if that is so. */
  whyHidden?(run: Run, operator: string | null): string | null;
}
