import { useState, type ReactElement } from 'react';

import { Choices } from '@/components/common/Choices';
import { List } from '@/components/common/List';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import { PractiseThese } from '@/components/progress/PractiseThese';
import { PublishCard } from '@/components/publish/PublishCard';
import { PublishPrompt } from '@/components/publish/PublishPrompt';
import { GroupNotices } from '@/components/storage/GroupNotices';
import { UnsavedNotice } from '@/components/storage/UnsavedNotice';
import { kindOf } from '@/core/kinds';
import { fateOf } from '@/core/review/figures';
import type { CallerResult, JudgedEntry, Run } from '@/core/run';
import { useReplay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useAccount } from '@/store/useAccount';

import { CallerRow } from './CallerRow';
import { EntryRow } from './EntryRow';
import { Outcome } from './Outcome';
import { RunPicture } from './RunPicture';
import { useReveal } from './useReveal';

type Row = CallerResult | JudgedEntry;
type ListName = 'callers' | 'missed' | 'entries';

const isEntryRow = (row: Row): row is JudgedEntry => 'match' in row;

interface Props {
  run: Run;
  unsaved: boolean;
}

/** A run at a glance, and after it or beside it the callers or the entries. */
export function RunReview({ run, unsaved }: Props): ReactElement {
  const replay = useReplay(run);
  const { list, reveal } = useReveal<Row>();
  const [shown, setShown] = useState<ListName>('callers');
  const signedIn = useAccount(({ profile }) => profile !== null);

  const lists: Record<ListName, readonly Row[]> = {
    callers: run.results,
    missed: run.results.filter((caller) => fateOf(caller) === 'missed'),
    entries: run.entries,
  };
  // A run from before logs were kept has no entries to list.
  const names: ListName[] = run.log
    ? ['callers', 'missed', 'entries']
    : ['callers', 'missed'];
  const { Actions, Cards } = viewOf(run.setup);
  const publishFirst = signedIn || kindOf(run.setup).handedIn;
  const publishing = hasServer && run.complete && !unsaved && (
    <PublishCard run={run} />
  );

  return (
    <>
      <List
        ref={list}
        data={lists[shown]}
        keyExtractor={(row, i) => (isEntryRow(row) ? String(i) : row.call)}
        getItemType={(row) => (isEntryRow(row) ? 'entry' : 'caller')}
        renderItem={({ item, index }) =>
          isEntryRow(item) ? (
            <EntryRow entry={item} run={run} />
          ) : (
            <CallerRow
              caller={item}
              run={run}
              replay={replay}
              onOpened={(height) => reveal(index, height)}
            />
          )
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
                label: t(`review.list.${value}`, { size: lists[value].length }),
              }))}
              value={shown}
              quiet
              onChange={(name) => {
                replay.close();
                setShown(name);
              }}
            />
            {lists[shown].length === 0 && (
              <Words tone="muted">{t(`review.empty.${shown}`)}</Words>
            )}
          </>
        }
        ListFooterComponent={<>{!publishFirst && publishing}</>}
      />
      <PublishPrompt run={run} unsaved={unsaved} />
    </>
  );
}
