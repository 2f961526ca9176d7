import { hide, preventAutoHideAsync } from 'expo-splash-screen';

void preventAutoHideAsync();

/** Takes away the picture that the system shows from the app's launch. */
export const hideSplash = (): void => hide();
