import type { Preview } from '@/core/onAir/intent';
import { OnAirGame, type OnAirFigures } from '@/core/onAir/onAirGame';
import type { Figures } from '@/core/pileup/game';
import { useRun } from '@/store/useRun';

/** Only a run on air shows the controls that ask this, so its figures are there. */
export const onAirFigures = (readout: Figures): OnAirFigures =>
  readout as OnAirFigures;

/** There is none once the run has ended. */
export function liveGame(): OnAirGame | undefined {
  const game = useRun.getState().game();
  return game instanceof OnAirGame ? game : undefined;
}

/** What entering this would do now. */
export const previewOf = (typed: string): Preview | undefined =>
  liveGame()?.preview(typed);
