import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Confirm } from '@/components/common/Confirm';
import { List } from '@/components/common/List';
import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { CodeForm } from '@/components/tape/CodeForm';
import { MakeTape } from '@/components/tape/MakeTape';
import { NotHandedInCard } from '@/components/tape/NotHandedInCard';
import { TapeRow } from '@/components/tape/TapeRow';
import { tapeTitle } from '@/components/tape/tapeTitle';
import { TodaysTapes } from '@/components/tape/TodaysTapes';
import { readTapeCode } from '@/core/tape/readCode';
import type { Tape } from '@/core/tape/tape';
import { useStack } from '@/hooks/routes';
import { keptTapes, useKeptTapes } from '@/hooks/useKeptTapes';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

interface NamedTape {
  tape: Tape;
  name: string;
}

const removeText = ({ tape, name }: NamedTape): string =>
  t('tape.kept.remove', { title: tapeTitle(tape, name) });

/** The ways to a tape: today's, someone's code, a new one, or one that was kept. */
export function TapesScreen(): ReactElement {
  const stack = useStack();
  const [doomed, setDoomed] = useState<NamedTape | null>(null);
  const tapes = useKeptTapes()?.flatMap(({ code, name, listed }) => {
    const tape = listed && readTapeCode(code).tape;
    return tape ? { tape, name } : [];
  });
  return (
    <Page title={t('tape.all')}>
      <List
        data={tapes}
        keyExtractor={({ tape }) => tape.code}
        aside={
          <>
            <NotHandedInCard />
            <TodaysTapes />
            <CodeForm onOpen={(link) => stack.navigate('Tape', link)} />
            <MakeTape />
          </>
        }
        above={
          <>
            <SectionLabel>{t('tape.kept.title')}</SectionLabel>
            {tapes?.length === 0 && (
              <Words tone="muted">{t('tape.kept.empty')}</Words>
            )}
          </>
        }
        renderItem={({ item }) => (
          <Card style={[cardStyles.listed, layout.row]} testID="kept-tape">
            <View style={layout.fill}>
              <TapeRow {...item} />
            </View>
            <RoundButton
              icon="trash-outline"
              label={removeText(item)}
              onPress={() => setDoomed(item)}
            />
          </Card>
        )}
      />
      {doomed && (
        <Confirm
          title={removeText(doomed)}
          body={t('tape.kept.removeBody')}
          confirmLabel={t('tape.kept.removeIt')}
          onConfirm={() => keptTapes.unlist(doomed.tape.code)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Page>
  );
}
