import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { StartButton } from '@/components/common/StartButton';
import { NextStepButton } from '@/components/courses/NextStepButton';
import { useCourseRecord } from '@/components/courses/useCourseRecord';
import { nextStep, type NextStep } from '@/core/courses/nextStep';
import { kindOf, runSettingsOf } from '@/core/kinds';
import { isDrill } from '@/core/kinds/drill';
import { digestOf } from '@/core/progress/digest';
import type { Run } from '@/core/run';
import { useGoToTab } from '@/hooks/routes';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

/** What follows this run, unless that is the same again. A drill leads back to Home's exercise. */
function useStepAfter(run: Run): NextStep | null {
  const record = useCourseRecord();
  const onHome = runSettingsOf(useSettings((state) => state.settings));
  const { algoVersion, setupSignature, setup, startedAt } = run;
  if (kindOf(setup).handedIn) return null;
  const recent = [
    { ...digestOf(run), algoVersion, setupSignature, setup },
    ...record.recent.filter((other) => other.startedAt < startedAt),
  ];
  const leadsBack = isDrill(setup) && !isDrill(onHome);
  const next = nextStep(leadsBack ? onHome : setup, { ...record, recent });
  return next.move === 'again' && !leadsBack ? null : next;
}

export function HomeButton({ small }: { small?: boolean }): ReactElement {
  const goToTab = useGoToTab();
  return (
    <Pill
      label={t('review.home')}
      icon={small ? 'home-outline' : undefined}
      onPress={() => goToTab('Home')}
      testID="go-home"
      large={!small}
      stacked={small}
    />
  );
}

/** Home, Run again and the next step, which is the main action. */
export function ReviewActions({ run }: { run: Run }): ReactElement {
  const next = useStepAfter(run);
  const plan = kindOf(run.setup).again(run);
  const again = plan && {
    plan,
    label: kindText(run.setup, 'again'),
    testID: 'run-again',
  };
  if (!next) {
    return (
      <PillRow>
        <HomeButton />
        {again && (
          <View testID="review-next">
            <StartButton {...again} filled />
          </View>
        )}
      </PillRow>
    );
  }
  return (
    <View style={[layout.wrap, styles.row]}>
      <HomeButton small />
      {again && <StartButton {...again} icon="refresh" stacked />}
      <NextStepButton
        next={next}
        style={styles.next}
        testID="review-next"
        filled
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space(1) },
  next: { flexGrow: 1, flexBasis: space(38), minHeight: 56 },
});
