import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { deviceRows } from '@/services/storage/device';
import { loadSettings, saveSettings } from '@/services/storage/settingsRow';

interface SettingsState {
  settings: Settings;
  /** The last change is in force, but could not be stored. */
  unsaved: boolean;
  load(): Promise<void>;
  change(patch: Partial<Settings>): void;
}

export const useSettings = create<SettingsState>((set, get) => ({
  settings: DEFAULT_SETTINGS,
  unsaved: false,

  async load() {
    set({ settings: await loadSettings(deviceRows) });
  },

  change(patch) {
    const settings = { ...get().settings, ...patch };
    set({ settings });
    saveSettings(deviceRows, settings).then(
      () => set({ unsaved: false }),
      () => set({ unsaved: true }),
    );
  },
}));
