import { create } from 'zustand';

import type { BandMark } from '@/core/pileup/band';

/** The marks on the band. They change often, so the rest of Run is kept apart. */
export const useBand = create<{ marks: BandMark[] }>(() => ({ marks: [] }));
