import type { ReactElement } from 'react';

import type { RunControls } from '@/components/kinds/controls';
import type { RunSettings } from '@/core/settings';

import { EnterLine } from './EnterLine';
import { enterText, standingText } from './enterText';
import { FilterStrip } from './FilterStrip';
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
  spokenStatus: standingText,
  spokenRefusal: (refusal, setup) => enterText(refusal, null, setup),
};
