import { useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { StationSheet } from '@/components/onAir/StationSheet';
import { kindOf } from '@/core/kinds';
import type { Plan } from '@/core/kinds/kind';
import { EVENTS } from '@/core/onAir/events';
import { useStack } from '@/hooks/routes';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { sharedLoop } from '@/services/audio/bandNoise';
import { deviceHost } from '@/services/audio/deviceHost';
import { useRun } from '@/store/useRun';
import { afterSettling } from '@/store/useSettling';

import { Pill, type PillProps } from './Pill';

const SETTLED_MS = 300;
/** Only a start that takes longer, as Bluetooth may, is worth drawing. */
const SLOW_MS = 250;

interface Props extends Omit<PillProps, 'onPress'> {
  plan: Plan;
  onStarted?: () => void;
}

/** Starts a run. Sound comes first, so that drawing Run overlaps the lead-in. */
export function StartButton({
  plan,
  label,
  onStarted,
  ...pill
}: Props): ReactElement {
  const stack = useStack();
  const onReview = useRoute().name === 'Review';
  const [slow, setSlow] = useState(false);
  const [stationAsked] = useSetting('stationAsked');
  const [asking, setAsking] = useState(false);

  // Noise is the slowest part of a first start, so it is made beforehand.
  const noisy = plan.setup.noise > 0;
  const [toneCentreHz] = useSetting('toneCentreHz');
  useEffect(() => {
    if (!noisy) return;
    // A browser's own rate is unknown yet, but is above the highest loop's.
    const rate = deviceHost.sampleRate ?? Infinity;
    const make = (): unknown => sharedLoop(rate, { toneCentreHz });
    const timer = setTimeout(make, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [noisy, toneCentreHz]);

  /** A browser starts sound only within a press, so only Run waits for `ready`. */
  async function start(ready?: Promise<void>): Promise<void> {
    const patience = setTimeout(() => setSlow(true), SLOW_MS);
    const started = await useRun.getState().start(plan);
    clearTimeout(patience);
    setSlow(false);
    if (!started) return;
    await ready;
    onStarted?.();
    // Otherwise each Run again would leave one more Review to go back through.
    if (onReview) stack.replace('Run');
    else stack.navigate('Run');
  }

  const asksFirst = kindOf(plan.setup).twoWay && !stationAsked;
  return (
    <>
      <Pill
        label={slow ? t('home.starting') : label}
        onPress={() => (asksFirst ? setAsking(true) : start())}
        large
        main={pill.filled}
        {...pill}
      />
      {asking && (
        <StationSheet
          event={EVENTS[plan.setup.exchange]}
          onStart={() => start(new Promise(afterSettling))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
