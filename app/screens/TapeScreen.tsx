import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { StartButton } from '@/components/common/StartButton';
import { CodeForm } from '@/components/tape/CodeForm';
import { TapeCard } from '@/components/tape/TapeCard';
import { tapePlan } from '@/core/kinds/tape';
import { playableTape } from '@/core/tape/readCode';
import type { Tape } from '@/core/tape/tape';
import type { ScreenProps } from '@/hooks/routes';
import { useKeptName } from '@/hooks/useKeptTapes';
import { useTapeHistory } from '@/hooks/useTape';
import { t } from '@/i18n';

import { AwaitingScreens, useLaterScreens } from '../later';

function TapePage({
  tape,
  linkedName,
  boardFirst,
}: {
  tape: Tape;
  linkedName?: string;
  boardFirst: boolean;
}): ReactElement {
  const name = useKeptName(tape, linkedName);
  const { heard = false } = useTapeHistory(tape).data ?? {};
  const TapeBoard = useLaterScreens()?.TapeBoard;
  const card = <TapeCard tape={tape} name={name} heard={heard} />;
  return (
    <Page
      title={t('tape.title')}
      footer={
        <StartButton
          plan={tapePlan(tape)}
          label={t(heard ? 'tape.again' : 'tape.start')}
          icon="play"
          testID="start-tape"
          filled
        />
      }
    >
      {TapeBoard ? (
        <TapeBoard tape={tape} card={card} boardFirst={boardFirst} />
      ) : (
        <AwaitingScreens above={card} />
      )}
    </Page>
  );
}

/** A tape's page, which a link opens. It changes none of the settings. */
export function TapeScreen({
  route,
  navigation,
}: ScreenProps<'Tape'>): ReactElement {
  const { tape, problem } = playableTape(route.params.code, new Date());
  if (tape)
    return (
      <TapePage
        key={tape.code}
        tape={tape}
        linkedName={route.params.name}
        boardFirst={route.params.show === 'board'}
      />
    );
  return (
    <Page title={t('tape.title')}>
      <Scroll>
        <Notice title={t('tape.unplayable')} text={problem} />
        <CodeForm
          initial={route.params.code}
          onOpen={(link) => navigation.replaceParams(link)}
        />
      </Scroll>
    </Page>
  );
}
