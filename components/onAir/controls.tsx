import type { RunControls } from '@/components/kinds/controls';
import { useRun } from '@/store/useRun';

import { BandFilter } from './BandFilter';
import { EnterLine } from './EnterLine';
import { enterText, contactText } from './enterText';
import { onAirFigures, previewOf } from './liveGame';
import { keyEntry } from './loggerKeys';
import { hasFilter } from './useFilter';
import { YourStation } from './YourStation';

export const onAirControls: RunControls = {
  Panel: YourStation,
  panelHeight: 180,
  bandControl: (setup) => hasFilter(setup) && <BandFilter setup={setup} />,
  FieldLine: EnterLine,
  keyEntry,
  extraKeys: '?',
  awaitsExchange(figures, { exchange }) {
    const { working, called } = onAirFigures(figures);
    return !!(working ?? called) && exchange !== 'none';
  },
  spokenStatus: (figures) => contactText(onAirFigures(figures)),
  refusalOf(typed, setup) {
    const preview = previewOf(typed);
    if (preview?.to !== 'refuse') return undefined;
    const figures = onAirFigures(useRun.getState().readout);
    const isTooSoon = preview.why === 'busy' || preview.why === 'waiting';
    return { text: enterText(preview, figures, setup), isTooSoon };
  },
};
