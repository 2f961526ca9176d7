import { useRoute } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { Spinner } from '@/components/common/Waiting';
import { t } from '@/i18n';
import { afterPaint } from '@/services/device/afterPaint';

import { isTab } from './destinations';
import { TITLES, type ScreenName } from './titles';

type Screens = typeof import('./laterScreens');

const useLater = create<{ screens: Screens | null; failed: boolean }>(() => ({
  screens: null,
  failed: false,
}));

/** Loads the screens that the first one does not need. It never rejects. */
export async function loadLaterScreens(): Promise<void> {
  useLater.setState({ failed: false });
  // What is on the screen comes first.
  await afterPaint();
  try {
    useLater.setState({ screens: await import('./laterScreens') });
  } catch (error) {
    console.warn(error);
    useLater.setState({ failed: true });
  }
}

/** The later screens, or null until they have arrived. */
export const useLaterScreens = (): Screens | null =>
  useLater((state) => state.screens);

/** Fills a page until they arrive, or offers Retry if they could not be had. */
export function AwaitingScreens({
  above,
}: {
  above?: ReactElement;
}): ReactElement {
  const failed = useLater((state) => state.failed);
  useEffect(() => void loadLaterScreens(), []);
  return (
    <Scroll>
      {above}
      {failed ? (
        <Notice text={t('common.notLoaded')} onAction={loadLaterScreens} />
      ) : (
        <Spinner />
      )}
    </Scroll>
  );
}

/**
 * Stands for the later screen of its route's name. React.lazy is not used, because
 * it shows its fallback for 300 ms at a first opening even when the code has arrived.
 */
export function LaterScreen(props: object): ReactElement {
  const name = useRoute().name as ScreenName & keyof Screens;
  const Screen = useLaterScreens()?.[name] as ComponentType | undefined;
  if (Screen) return <Screen {...props} />;
  return (
    <Page tab={isTab(name)} title={TITLES[name]}>
      <AwaitingScreens />
    </Page>
  );
}
