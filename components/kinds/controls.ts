import type { ComponentType } from 'react';

import type { Figures } from '@/core/pileup/game';
import type { RunSettings } from '@/core/settings';

export interface PanelProps {
  setup: RunSettings;
  clearField(): void;
}

/** What one kind of run adds to the Run screen. */
export interface RunControls {
  /** It stands between the score card and the field, and needs this much height. */
  Panel?: ComponentType<PanelProps>;
  panelHeight?: number;
  /** What is drawn over the band and takes its touches, if this setup has any. */
  bandControl?(
    setup: RunSettings,
  ): ComponentType<{ setup: RunSettings }> | undefined;
  /** A line over the field, which takes the place of the hint in the score card. */
  FieldLine?: ComponentType<{ id: string; typed: string; setup: RunSettings }>;
  /** Keys that follow the digits above a soft keyboard. */
  extraKeys?: string;
  /** Whether the field is for an exchange now, and not for a call. */
  awaitsExchange?(figures: Figures, setup: RunSettings): boolean;
  /** What a screen reader says after the time and the score. */
  spokenStatus?(figures: Figures): string;
  /** What it says of an entry that was refused. */
  spokenRefusal?(typed: string, setup: RunSettings): string | undefined;
}
