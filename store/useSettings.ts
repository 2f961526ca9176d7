import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { keepingSaved } from '@/core/backup/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { watchScreenReader } from '@/services/device/screenReader';
import { deviceRows } from '@/services/storage/device';
import { otherTabs } from '@/services/storage/otherTabs';
import {
  loadSettings,
  saveSettings,
  checkSettings,
  type StoredSettings,
} from '@/services/storage/settingsRow';

export type SettingsFault =
  | 'unreadable'
  | 'damaged'
  | 'partlyDamaged'
  | 'newer'
  /** A change is in force, but storage refused it. */
  | 'unsaved';

interface SettingsState {
  settings: Settings;
  fault: SettingsFault | null;
  load(): Promise<void>;
  /** Takes effect at once. Only the settings in the patch are stored. */
  change(patch: Partial<Settings>): void;
  /** Takes a backup's settings, even over damage. Resolves to whether they are stored. */
  replace(imported: Partial<Settings>): Promise<boolean>;
  /** Stores what is in force, even over damage. It fails if a fault remains. */
  repair(): Promise<void>;
}

export const useSettings = create<SettingsState>((set, get) => {
  let stored: StoredSettings = { chosen: {}, invalid: [], closed: null };
  let unsaved: Partial<Settings> = {};
  let screenReaderOn = false;

  function show(fault = get().fault): void {
    const next = {
      ...DEFAULT_SETTINGS,
      // Speech would cover the Morse, so tones take its place by default.
      resultTones: screenReaderOn,
      ...stored.chosen,
      ...unsaved,
    };
    const { settings } = get();
    set({ settings: shallow(next, settings) ? settings : next, fault });
  }

  function accept(found: StoredSettings): void {
    stored = found;
    show(stored.closed ?? (stored.invalid.length > 0 ? 'partlyDamaged' : null));
  }

  async function save(replaceDamaged = false): Promise<void> {
    const changes = unsaved;
    try {
      const found = await saveSettings(deviceRows, changes, replaceDamaged);
      if (!found.closed && unsaved === changes) unsaved = {};
      accept(found);
      otherTabs.tell('settings');
    } catch {
      show('unsaved');
    }
  }

  async function read(): Promise<void> {
    const found = deviceRows.exclusive(() => loadSettings(deviceRows));
    await found.then(accept, () => show('unreadable'));
    // Another tab's change may have come while one of this tab's was refused.
    if (!stored.closed && Object.keys(unsaved).length > 0) await save();
  }

  otherTabs.listen('settings', read);
  const screenReaderKnown = watchScreenReader((on) => {
    screenReaderOn = on;
    show();
  }).catch(() => undefined);

  return {
    settings: DEFAULT_SETTINGS,
    fault: null,

    async load() {
      unsaved = {};
      await Promise.all([read(), screenReaderKnown]);
    },

    change(patch) {
      // A stored run's setup may lie outside what the sliders now allow.
      unsaved = { ...unsaved, ...checkSettings(patch).chosen };
      show();
      void save();
    },

    async replace(imported) {
      await read();
      const { settings, fault } = get();
      // Such a row may hold saved exercises, which would be overwritten unseen.
      if (fault === 'unreadable' || fault === 'newer') return false;
      unsaved = { ...unsaved, ...keepingSaved(imported, settings) };
      await save(true);
      return get().fault !== 'unsaved';
    },

    async repair() {
      const { settings, fault } = get();
      const mended = stored.invalid.map((name) => [name, settings[name]]);
      unsaved = { ...Object.fromEntries(mended), ...unsaved };
      await (fault === 'unreadable' ? read() : save(fault === 'damaged'));
      if (get().fault === 'unsaved' || get().fault === 'unreadable')
        throw new Error('The settings could not be stored');
    },
  };
});
