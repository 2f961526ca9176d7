import type { ModeName } from '@/constants/settings';

import { ladder } from './ladder';
import { onAir } from './onAir';
import { pileup } from './pileup';
import { tape } from './tape';
import type { KindView } from './view';

const VIEWS: Record<ModeName, KindView> = { pileup, ladder, tape, onAir };

/**
 * How a setup's runs are shown. A drill differs only in its words. The views
 * hold Review's cards, so Home and Run, which load first, must not import them.
 */
export const viewOf = ({ mode }: { mode: ModeName }): KindView => VIEWS[mode];
