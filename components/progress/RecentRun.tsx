import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import {
  useSetupDetail,
  useSetupName,
} from '@/components/exercises/useSetupName';
import { summaryOf } from '@/core/bests/group';
import type { RecentDigest } from '@/core/progress/digest';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { dotted, momentText, resultText } from '@/i18n/format';
import { useUnsavedIn } from '@/store/useHistory';
import { layout } from '@/theme/look';

export function RecentRun({ digest }: { digest: RecentDigest }): ReactElement {
  const stack = useStack();
  const { setup, startedAt } = digest;
  const name = useSetupName(setup);
  const detail = useSetupDetail(setup);
  const unsaved = useUnsavedIn(digest).find(({ id }) => id === digest.id);
  const run = unsaved ? summaryOf(unsaved) : digest;
  return (
    <Tap
      onPress={() => stack.navigate('Review', refOf(digest))}
      style={[cardStyles.card, cardStyles.listed, layout.tight]}
      testID="recent-run"
    >
      <View style={layout.spread}>
        <Words as="strong">{name}</Words>
        <Words as="strong" tone={run.figure === null ? 'muted' : 'action'}>
          {resultText(setup, run)}
        </Words>
      </View>
      <Words as="small" tone="muted">
        {dotted(
          !!unsaved && t('storage.unsaved.mark'),
          momentText(startedAt),
          detail,
        )}
      </Words>
    </Tap>
  );
}
