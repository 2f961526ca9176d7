import { onAirControls } from '@/components/onAir/controls';
import type { ModeName } from '@/constants/settings';
import type { KindSettings } from '@/core/kinds';

import type { RunControls } from './controls';

const CONTROLS: Partial<Record<ModeName, RunControls>> = {
  onAir: onAirControls,
};

/** These are apart from the views, because Run is in a browser's first load. */
export const controlsOf = ({ mode }: KindSettings): RunControls =>
  CONTROLS[mode] ?? {};
