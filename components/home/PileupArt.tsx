import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { PARIS, strokesOf } from '@/core/morse/timing';
import { upTo } from '@/core/numbers';
import { Dice } from '@/core/random';
import { tint } from '@/theme/look';

const HEIGHT = 36;
const WIDTH = 320;

/** The dashes of a line that sends QRZ. Round caps add a stroke's width. */
const dashesOf = (dit: number, thickness: number): number[] => [
  ...strokesOf('QRZ').map(
    (stroke, i) => PARIS[stroke] * dit + (i % 2 ? thickness : -thickness),
  ),
  9 * dit,
];

/** Decoration: a line of Morse for each caller, at its own speed and strength. */
export function PileupArt({ callers }: { callers: number }): ReactElement {
  const lane = HEIGHT / callers;
  const thickness = Math.min(7, lane * 0.55);
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {upTo(callers).map((row) => {
          const dice = new Dice(row, 'art');
          const dit = thickness * dice.between({ min: 1.05, max: 1.7 });
          const lead = row === Math.floor(callers / 2);
          const y = lane * (row + 0.5);
          return (
            <Line
              key={row}
              x1={thickness + dice.integer({ min: 0, max: 40 })}
              x2={WIDTH - thickness}
              y1={y}
              y2={y}
              stroke={lead ? tint.gold : tint.action}
              strokeOpacity={lead ? 1 : dice.between({ min: 0.3, max: 0.8 })}
              strokeWidth={thickness}
              strokeLinecap="round"
              strokeDasharray={dashesOf(dit, thickness)}
            />
          );
        })}
      </Svg>
    </View>
  );
}
