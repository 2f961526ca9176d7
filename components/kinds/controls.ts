import type { ComponentType, ReactElement } from 'react';

import type { Figures } from '@/core/pileup/game';
import type { RunSettings } from '@/core/settings';

export interface PanelProps {
  setup: RunSettings;
  clearField(): void;
}

export interface FieldLineProps {
  id: string;
  typed: string;
  setup: RunSettings;
  /** The entry of a key that was just pressed and sent nothing. */
  refused: string | undefined;
}

/** What a key enters, and whether the field is emptied once that is taken. */
export interface KeyEntry {
  text: string;
  clearsField: boolean;
}

/** What one kind of run adds to the Run screen. */
export interface RunControls {
  /** It stands between the score card and the field, and needs this much height. */
  Panel?: ComponentType<PanelProps>;
  panelHeight?: number;
  /** What is drawn over the band and takes its touches, if this setup has any. */
  bandControl?(setup: RunSettings): ReactElement | false;
  /** A line over the field, which takes the place of the hint in the score card. */
  FieldLine?: ComponentType<FieldLineProps>;
  /** What a key of a browser enters now, given the text in the field. */
  keyEntry?(key: string, typed: string): KeyEntry | undefined;
  /** Keys that follow the digits above a soft keyboard. */
  extraKeys?: string;
  /** Whether the field is for an exchange now, and not for a call. */
  awaitsExchange?(figures: Figures, setup: RunSettings): boolean;
  /** What a screen reader says after the time and the score. */
  spokenStatus?(figures: Figures): string;
  /** Why an entry was refused, and whether it will be taken in a moment. */
  refusalOf?(
    typed: string,
    setup: RunSettings,
  ): { text: string; isTooSoon: boolean } | undefined;
}
