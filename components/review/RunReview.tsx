import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@/components/common/Choices';
import { List } from '@/components/common/List';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import type { ListName, ReviewRow } from '@/components/kinds/view';
import { PractiseThese } from '@/components/progress/PractiseThese';
import { PublishCard } from '@/components/publish/PublishCard';
import { PublishPrompt } from '@/components/publish/PublishPrompt';
import { GroupNotices } from '@/components/storage/GroupNotices';
import { SavingNotice } from '@/components/storage/SavingNotice';
import { isPublishable, kindOf } from '@/core/kinds';
import type { CallerResult, Run } from '@/core/run';
import { useReplay } from '@/hooks/useReplay';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useAccount } from '@/store/useAccount';
import { layout, space } from '@/theme/look';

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
  const { list, approach, reveal } = useReveal<ReviewRow>();
  const { Actions, Cards, listsOf } = viewOf(run.setup);
  const lists = useMemo(() => listsOf(run), [listsOf, run]);
  const names = Object.keys(lists) as ListName[];
  const [shown, setShown] = useState(names[0]!);
  const signedIn = useAccount(({ profile }) => profile !== null);

  const chosen = replay.choice?.caller;
  const chosenIndex = lists[shown]!.findIndex(
    ({ call }) => !!call && call === chosen?.call,
  );
  const showChosen = useEffectEvent(approach);
  useEffect(() => {
    if (chosenIndex >= 0) showChosen(chosenIndex);
  }, [chosenIndex]);

  /** Opens a caller's row, in another list if the one that is shown lacks it. */
  function choose(caller: CallerResult): void {
    const rowIn = (name: ListName): ReviewRow | undefined =>
      lists[name]!.find(({ call }) => call === caller.call);
    const name = [shown, ...names].find(rowIn) ?? shown;
    setShown(name);
    replay.toggle(caller, rowIn(name)?.passage);
  }

  // A phone's first screen has room for the button or for a callsign.
  const practiseFirst = useWide() || shown !== names[0];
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
            {unsaved && <SavingNotice unsaved="thisRun" />}
            <Outcome run={run} />
            <GroupNotices group={run} />
            {publishFirst && publishing}
            {run.results.length > 0 && (
              <RunPicture run={run} chosen={chosen} onChoose={choose} />
            )}
            {Cards && <Cards run={run} />}
            {Actions && <Actions run={run} />}
          </>
        }
        above={
          <>
            <Choices
              name={t('review.show')}
              options={names}
              labelOf={(name) =>
                t(`review.list.${name}`, { size: lists[name]?.length })
              }
              value={shown}
              quiet
              onChange={(name) => {
                replay.close();
                setShown(name);
              }}
            />
            {practiseFirst && <PractiseThese run={run} />}
            {lists[shown]?.length === 0 && (
              <Words tone="muted">{t(`review.empty.${shown}`)}</Words>
            )}
          </>
        }
        ListFooterComponent={
          <View style={[layout.stack, styles.after]}>
            {!practiseFirst && <PractiseThese run={run} />}
            {!publishFirst && isPublishable(run) && publishing}
          </View>
        }
      />
      <PublishPrompt run={run} unsaved={unsaved} />
    </>
  );
}

const styles = StyleSheet.create({ after: { paddingTop: space(2) } });
