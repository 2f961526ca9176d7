import type { ReactElement } from 'react';

import { List } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { useReplay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useRecords } from '@/store/useRecords';

import { Breakdown } from './Breakdown';
import { CallerRow } from './CallerRow';
import { Outcome } from './Outcome';
import { PublishCard } from './PublishCard';
import { PublishPrompt } from './PublishPrompt';
import { RunPicture } from './RunPicture';

export function RunReview({
  run,
  unsaved,
}: {
  run: Run;
  unsaved: boolean;
}): ReactElement {
  const replay = useReplay(run);
  const retrySaving = useRecords((state) => state.retrySaving);
  const anyone = run.results.length > 0;
  return (
    <>
      <List
        data={run.results}
        keyExtractor={({ call }) => call}
        renderItem={({ item }) => <CallerRow caller={item} replay={replay} />}
        above={
          <>
            {unsaved && (
              <Notice text={t('review.notSaved')} onAction={retrySaving} />
            )}
            <Outcome run={run} />
            <Breakdown tally={run} />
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
