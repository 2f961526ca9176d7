import type { RunControls } from '@/components/kinds/controls';

import { BandFilter } from './BandFilter';
import { EnterLine } from './EnterLine';
import { enterText, contactText } from './enterText';
import { onAirFigures, previewOf } from './liveGame';
import { hasFilter } from './useFilter';
import { YourStation } from './YourStation';

export const onAirControls: RunControls = {
  Panel: YourStation,
  panelHeight: 180,
  bandControl: (setup) => (hasFilter(setup) ? BandFilter : undefined),
  FieldLine: EnterLine,
  extraKeys: '?',
  awaitsExchange: (figures, { exchange }) =>
    !!onAirFigures(figures).working && exchange !== 'none',
  spokenStatus: (figures) => contactText(onAirFigures(figures)),
  spokenRefusal(typed, setup) {
    const refusal = previewOf(typed);
    return refusal && enterText(refusal, null, setup);
  },
};
