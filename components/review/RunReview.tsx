import { useMemo, useState, type ReactElement } from 'react';

import { Choices } from '@/components/common/Choices';
import { List } from '@/components/common/List';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import type { ListName, ReviewRow } from '@/components/kinds/view';
import { PractiseThese } from '@/components/progress/PractiseThese';
import { PublishCard } from '@/components/publish/PublishCard';
import { PublishPrompt } from '@/components/publish/PublishPrompt';
import { GroupNotices } from '@/components/storage/GroupNotices';
import { UnsavedNotice } from '@/components/storage/UnsavedNotice';
import { isPublishable, kindOf } from '@/core/kinds';
import type { Run } from '@/core/run';
import { useReplay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useAccount } from '@/store/useAccount';

import { Outcome } from './Outcome';
import { RunPicture } from './RunPicture';
import { useReveal } from './useReveal';

interface Props {
  run: Run;
  unsaved: boolean;
}

/** A run at a glance, and after it or beside it the callers or the entries. */
export function RunReview({ run, unsaved }: Props): ReactElement {
  const replay = useReplay(run);
  const { list, reveal } = useReveal<ReviewRow>();
  const { Actions, Cards, listsOf } = viewOf(run.setup);
  const lists = useMemo(() => listsOf(run), [listsOf, run]);
  const names = Object.keys(lists) as ListName[];
  const [shown, setShown] = useState(names[0]!);
  const signedIn = useAccount(({ profile }) => profile !== null);

  const publishFirst = signedIn || kindOf(run.setup).handedIn;
  const publishing = hasServer && run.complete && !unsaved && (
    <PublishCard run={run} />
  );

  return (
    <>
      <List
        ref={list}
        data={lists[shown]}
        keyExtractor={(row, i) => row.call ?? String(i)}
        getItemType={() => shown}
        renderItem={({ item, index }) =>
          item.draw({
            run,
            replay,
            onOpened: (height) => reveal(index, height),
          })
        }
        aside={
          <>
            {unsaved && <UnsavedNotice />}
            <Outcome run={run} />
            <GroupNotices group={run} />
            {publishFirst && publishing}
            {run.results.length > 0 && <RunPicture run={run} />}
            {Cards && <Cards run={run} />}
            {Actions && <Actions run={run} />}
            <PractiseThese run={run} />
          </>
        }
        above={
          <>
            <Choices
              name={t('review.show')}
              options={names.map((value) => ({
                value,
                label: t(`review.list.${value}`, {
                  size: lists[value]?.length,
                }),
              }))}
              value={shown}
              quiet
              onChange={(name) => {
                replay.close();
                setShown(name);
              }}
            />
            {lists[shown]?.length === 0 && (
              <Words tone="muted">{t(`review.empty.${shown}`)}</Words>
            )}
          </>
        }
        ListFooterComponent={
          <>{!publishFirst && isPublishable(run) && publishing}</>
        }
      />
      <PublishPrompt run={run} unsaved={unsaved} />
    </>
  );
}
