import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { problemText } from '@/components/common/problemText';
import { RoundButton } from '@/components/common/RoundButton';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { usePending } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { keptTapes, useGivenNames } from '@/hooks/useKeptTapes';
import { useNotHandedIn } from '@/hooks/useTape';
import { t } from '@/i18n';
import type { NotHandedIn } from '@/services/game/notHandedIn';
import { useOperator } from '@/store/useAccount';
import { layout } from '@/theme/look';

import { tapeTitle } from './tapeTitle';

function Reminder({ tape, run, owner }: NotHandedIn): ReactElement {
  const stack = useStack();
  const operator = useOperator();
  const title = tapeTitle(tape, useGivenNames()(tape.code));
  const queued = usePending(run);
  const whose = owner ? 'own' : 'guest';
  const { mutate, error } = useMutation({
    mutationFn: () => keptTapes.dismissReminder(tape.code, operator),
  });
  return (
    <>
      <View style={layout.row}>
        <Tap
          onPress={() => stack.navigate('Review', run)}
          style={layout.fill}
          testID="not-handed-in"
        >
          <Words as="heading" tone="action">
            {title}
          </Words>
          <Words as="small" tone="secondary">
            {t(`tape.notHandedIn.${queued ? 'queued' : whose}`)}
          </Words>
        </Tap>
        <RoundButton
          icon="close"
          label={t('tape.notHandedIn.dismiss', { title })}
          onPress={mutate}
        />
      </View>
      {error && <Notice text={problemText(error)} />}
    </>
  );
}

/** Leads to each Review that has a tape's result still to publish. */
export function NotHandedInCard(): ReactElement | null {
  const waiting = useNotHandedIn();
  if (waiting.length === 0) return null;
  return (
    <Card style={cardStyles.gold}>
      <Words as="label" tone="gold">
        {t('tape.notHandedIn.title')}
      </Words>
      {waiting.map((each) => (
        <Reminder key={each.tape.code} {...each} />
      ))}
    </Card>
  );
}
