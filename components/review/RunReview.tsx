import type { ReactElement } from 'react';

import { List } from '@/components/common/List';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { LadderCard } from '@/components/progress/LadderCard';
import { PractiseThese } from '@/components/progress/PractiseThese';
import { PublishCard } from '@/components/publish/PublishCard';
import { PublishPrompt } from '@/components/publish/PublishPrompt';
import { UnsavedNotice } from '@/components/storage/UnsavedNotice';
import { TapeResult } from '@/components/tape/TapeResult';
import type { Run } from '@/core/run';
import { useReplay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';

import { Breakdown } from './Breakdown';
import { CallerRow } from './CallerRow';
import { Outcome } from './Outcome';
import { RunPicture } from './RunPicture';

export function RunReview({
  run,
  unsaved,
}: {
  run: Run;
  unsaved: boolean;
}): ReactElement {
  const replay = useReplay(run);
  const anyone = run.results.length > 0;
  return (
    <>
      <List
        data={run.results}
        keyExtractor={({ call }) => call}
        renderItem={({ item }) => <CallerRow caller={item} replay={replay} />}
        above={
          <>
            {unsaved && <UnsavedNotice />}
            <Outcome run={run} />
            <LadderCard run={run} />
            <TapeResult run={run} />
            <Breakdown tally={run} />
            <PractiseThese run={run} />
            {hasServer && run.complete && !unsaved && <PublishCard run={run} />}
            {anyone && <RunPicture run={run} />}
            <SectionLabel>{t('review.callers')}</SectionLabel>
            <Words as="small" tone="muted">
              {t(anyone ? 'review.tapHint' : 'review.nobody')}
            </Words>
          </>
        }
      />
      <PublishPrompt run={run} unsaved={unsaved} />
    </>
  );
}
