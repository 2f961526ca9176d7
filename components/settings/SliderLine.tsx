import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import type { Range } from '@/constants/settings';
import { THUMB, tint } from '@/theme/look';

export interface SliderLineProps {
  range: Range;
  value: number;
}

/** Shows a value on the phone's own slider. It takes no touches itself. */
export function SliderLine({ range, value }: SliderLineProps): ReactElement {
  return (
    <Slider
      accessibilityRole="none"
      style={{ height: THUMB }}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      value={value}
      minimumTrackTintColor={tint.action}
      maximumTrackTintColor={tint.track}
      thumbTintColor={tint.action}
    />
  );
}
