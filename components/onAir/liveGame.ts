import type { Preview } from '@/core/onAir/intent';
import { OnAirGame, type OnAirFigures } from '@/core/onAir/onAirGame';
import type { Figures } from '@/core/pileup/game';
import { useRun } from '@/store/useRun';

/** Only a run on air shows the controls that ask this, so its figures are there. */
export const onAirFigures = (readout: Figures): OnAirFigures =>
  readout as OnAirFigures;

/** What entering this would do now. There is no answer once the run has ended. */
export function previewOf(typed: string): Preview | undefined {
  const game = useRun.getState().game();
  return game instanceof OnAirGame ? game.preview(typed) : undefined;
}
