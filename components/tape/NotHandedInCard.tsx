import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { RunRef } from '@/core/run';
import { useQueue } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { useGivenNames } from '@/hooks/useKeptTapes';
import { useNotHandedIn } from '@/hooks/useTape';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { tapeTitle } from './tapeTitle';

/** Leads to the Review that has Publish, or to the tape that is still to be finished. */
export function NotHandedInCard(): ReactElement | null {
  const stack = useStack();
  const nameOf = useGivenNames();
  const waiting = useNotHandedIn();
  const queue = useQueue() ?? [];
  if (waiting.length === 0) return null;

  function adviceFor(run: RunRef | null): string {
    if (!run) return t('tape.notHandedIn.finish');
    const queued = queue.some((entry) => entry.run.id === run.id);
    return t(`tape.notHandedIn.${queued ? 'queued' : 'publish'}`);
  }

  return (
    <Card style={cardStyles.gold}>
      <Words as="label" tone="gold">
        {t('tape.notHandedIn.title')}
      </Words>
      {waiting.map(({ tape, run }) => (
        <Tap
          key={tape.code}
          onPress={() =>
            run
              ? stack.navigate('Review', run)
              : stack.navigate('Tape', { code: tape.code })
          }
          style={layout.row}
          testID="not-handed-in"
        >
          <View style={layout.fill}>
            <Words as="heading" tone="action">
              {tapeTitle(tape, nameOf(tape.code))}
            </Words>
            <Words as="small" tone="secondary">
              {adviceFor(run)}
            </Words>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Tap>
      ))}
    </Card>
  );
}
