import type { ModeName } from '@/constants/settings';
import type { KindSettings } from '@/core/kinds';
import { isDrill } from '@/core/kinds/drill';

import { drill } from './drill';
import { ladder } from './ladder';
import { onAir } from './onAir';
import { pileup } from './pileup';
import { tape } from './tape';
import type { KindView } from './view';

const VIEWS: Record<ModeName, KindView> = { pileup, ladder, tape, onAir };

/**
 * How a setup's runs are shown. The views hold Review's cards, so Home and Run,
 * which load first, must not import them.
 */
export const viewOf = (setup: KindSettings): KindView =>
  isDrill(setup) ? drill(VIEWS[setup.mode]) : VIEWS[setup.mode];
