import type { Generated, Kysely } from 'kysely';

import type { OwnScore, WpmBand } from '@/core/api/scores';

import type { Timestamp } from './timestamp';

export interface Tables {
  users: {
    id: string;
    username: string;
    passwordHash: string;
    callsign: string | null;
    createdAt: Timestamp;
  };
  /** An id that is neither here nor among the users is one of another database. */
  deletedAccounts: { userId: string };
  sessions: { tokenHash: string; userId: string; expiresAt: Timestamp };
  /** A row outlives its score, so that a late retry cannot bring it back. */
  publishedRuns: {
    userId: string;
    runId: string;
    tape: string | null;
    removedScoreId: string | null;
  };
  scores: Omit<OwnScore, 'callsign' | 'setup' | 'replayed'> & {
    /** The order of arrival, which settles ties. */
    arrival: Generated<number>;
    wpmBand: WpmBand;
    /** The setup as JSON. */
    setup: string | null;
    /** A number, because SQLite has no booleans. */
    replayed: 0 | 1;
    /** Only a tape's score has these two. Spaces separate its calls. */
    wrongEntries: number | null;
    copiedCalls: string | null;
    /** It is a tape's later hearing, which is listed but not ranked. */
    heardBefore: Generated<0 | 1>;
  };
  /** Each operator's highest score on each board. */
  boardBests: { userId: string; board: string; total: number; arrival: number };
  /** How many of a board's scores lie in each bracket of totals. */
  boardCounts: { board: string; bracket: number; scores: number };
  /** How many of the operators ranked on a tape's board copied each call. */
  tapeCopies: { tape: string; call: string; copies: number };
  healthProbe: { id: number; filler: string };
  rateCounters: { keyHash: string; hits: number; expiresAt: Timestamp };
}

export type Database = Kysely<Tables>;
