import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { StartButton } from '@/components/common/StartButton';
import type { RunSettings } from '@/core/settings';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** Start, or the reason why this setup has no calls to start with. */
export function StartRun({ setup }: { setup: RunSettings }): ReactElement {
  const { problem, retry } = useChosenCalls();
  const change = useSettings((state) => state.change);
  if (problem) {
    return setup.callSource === 'bundled' ? (
      <Notice text={problem} onAction={retry} />
    ) : (
      <Notice
        text={problem}
        actionLabel={t('home.useBundled')}
        onAction={() => change({ callSource: 'bundled' })}
      />
    );
  }
  return (
    <StartButton
      plan={{ setup }}
      label={t('home.start')}
      icon="play"
      testID="start-run"
      filled
    />
  );
}
