import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { nextStep } from '@/core/progress/nextStep';
import type { FullSetup } from '@/core/settings';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useGoToTab } from '@/hooks/routes';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

import { ReadingCard } from './ReadingCard';
import { marginText, speedName, speedText } from './speedText';
import { StepButton } from './StepButton';
import { useProgress } from './useProgress';

/** Reading a long history's progress would hold up the best, so it comes after. */
export function HomeProgress({
  setup,
}: {
  setup: FullSetup;
}): ReactElement | null {
  return useBestIsRead(setup) ? <SpeedAndStep /> : null;
}

/** The copy speed and one next step. A newcomer's Home has neither. */
function SpeedAndStep(): ReactElement | null {
  const goToTab = useGoToTab();
  const settings = useSettings((state) => state.settings);
  const progress = useProgress().data;
  if (!progress) return null;
  if (!progress.overview) return <ReadingCard {...progress} />;

  const { speed, spaced } = progress.overview;
  const step = nextStep(progress.overview, settings);
  const hasFigure = speed.kind !== 'tooFew';
  if (!hasFigure && !step) return null;
  return (
    <Card style={[layout.tight, hasFigure && styles.underTap]}>
      {hasFigure && (
        <Tap
          onPress={() => goToTab('Progress')}
          style={layout.row}
          testID="home-copy-speed"
        >
          <View style={[layout.fill, layout.spread]}>
            <Words as="label" tone="secondary">
              {speedName(spaced)}
            </Words>
            <Words as="heading">
              {speedText(speed)}
              <Words as="small" tone="muted">
                {marginText(speed)}
              </Words>
            </Words>
          </View>
          <Icon name="chevron-forward" size={16} />
        </Tap>
      )}
      {step && <StepButton step={step} testID="next-step" />}
    </Card>
  );
}

/** The row that can be tapped brings its own room above. */
const styles = StyleSheet.create({ underTap: { paddingTop: space(1) } });
