import { useWindowDimensions } from 'react-native';

import { WINDOW } from '@/theme/look';

/** Whether the window has room for the rail and two columns. */
export const useWide = (): boolean =>
  useWindowDimensions().width >= WINDOW.wide;

/** Whether the window is narrower than any phone, as on a page zoomed to 200%. */
export const useCramped = (): boolean =>
  useWindowDimensions().width < WINDOW.cramped;
