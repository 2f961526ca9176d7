import type { Settings } from '@/core/settings';
import { useSettings } from '@/store/useSettings';

/** One setting and the way to change it. No other change draws its user again. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const value = useSettings(({ settings }) => settings[name]);
  return [value, (next) => useSettings.getState().change({ [name]: next })];
}
