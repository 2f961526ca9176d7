import type { ReactElement } from 'react';

import type { RunControls } from '@/components/kinds/controls';
import type { RunSettings } from '@/core/settings';

import { EnterLine } from './EnterLine';
import { enterText, standingText } from './enterText';
import { FilterStrip } from './FilterStrip';
import { onAirFigures, previewOf } from './liveGame';
import { YourStation } from './YourStation';

function Panel({ setup }: { setup: RunSettings }): ReactElement {
  return (
    <>
      <YourStation />
      <FilterStrip tuning={setup} />
    </>
  );
}

export const onAirControls: RunControls = {
  Panel,
  panelHeight: 190,
  FieldLine: EnterLine,
  extraKeys: '?',
  awaitsExchange: (figures, { exchange }) =>
    !!onAirFigures(figures).working && exchange !== 'none',
  spokenStatus: (figures) => standingText(onAirFigures(figures)),
  spokenRefusal(typed, setup) {
    const refusal = previewOf(typed);
    return refusal && enterText(refusal, null, setup);
  },
};
