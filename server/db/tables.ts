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
  sessions: { tokenHash: string; userId: string; expiresAt: Timestamp };
  /** Outlives its score, so that a late retry cannot bring that score back. */
  publishedRuns: { userId: string; runId: string };
  scores: Omit<OwnScore, 'setup' | 'replayed' | 'tape'> & {
    /** The order of arrival, which settles ties. */
    arrival: Generated<number>;
    wpmBand: WpmBand;
  };
  rateCounters: { keyHash: string; hits: number; expiresAt: Timestamp };
}

export type Database = Kysely<Tables>;
