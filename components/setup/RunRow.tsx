import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { RunSummary } from '@/core/bests/group';
import type { FullSetup } from '@/core/settings';
import { t } from '@/i18n';
import { dotted, listeningText, momentText, resultText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

interface Props {
  setup: FullSetup;
  run: RunSummary;
  unsaved: boolean;
  /** Names what singles this run out, if anything does, and gilds its row. */
  mark: string | false;
  onOpen: () => void;
  onDelete: () => void;
}

export function RunRow({
  setup,
  run,
  unsaved,
  mark,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const date = momentText(run.startedAt);
  const listening = listeningText(run);
  const plain = run.figure === null ? 'muted' : 'text';
  return (
    <Card
      style={[
        cardStyles.listed,
        layout.row,
        { paddingVertical: space(1) },
        !!mark && cardStyles.gold,
      ]}
      testID="run-row"
    >
      <Tap onPress={onOpen} style={[layout.fill, { justifyContent: 'center' }]}>
        <View style={layout.spread}>
          <Words as="heading" tone={mark ? 'gold' : plain}>
            {dotted(
              resultText(setup, run),
              mark,
              unsaved && t('storage.unsaved.mark'),
            )}
          </Words>
          <Words as="small" tone="secondary">
            {date}
          </Words>
        </View>
        {listening !== '' && (
          <Words as="small" tone="muted">
            {listening}
          </Words>
        )}
      </Tap>
      <RoundButton
        icon="trash-outline"
        label={t('setup.deleteRun', { date })}
        onPress={onDelete}
      />
    </Card>
  );
}
