import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { CardLabel } from '@/components/common/CardLabel';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { runSettingsOf } from '@/core/kinds';
import { makeTape } from '@/core/tape/madeCode';
import { tidyName } from '@/core/tape/name';
import { useStack } from '@/hooks/routes';
import { keptTapes } from '@/hooks/useKeptTapes';
import { t } from '@/i18n';
import { dotted, kindName, setupDetail, setupTitle } from '@/i18n/format';
import { newSeed } from '@/services/identity';
import { useOperator } from '@/store/useAccount';
import { useSettings } from '@/store/useSettings';

import { NameField } from './NameField';
import { tapeLink } from './tapeLink';

/** Makes a new tape from the chosen setup, and opens its page. */
export function MakeTape(): ReactElement {
  const stack = useStack();
  const operator = useOperator();
  const settings = runSettingsOf(useSettings((state) => state.settings));
  const [typed, setTyped] = useState('');
  // The recipe is the same for every seed.
  const { recipe } = makeTape(settings, 0);

  function make(): void {
    const { code } = makeTape(settings, newSeed());
    // Its maker may listen to it, but has nobody to hand it in to.
    keptTapes.dismissReminder(code, operator).catch(() => undefined);
    stack.navigate('Tape', tapeLink(code, tidyName(typed)));
    setTyped('');
  }

  return (
    <Card>
      <CardLabel
        label={t('tape.makeTitle')}
        detail={dotted(setupTitle(recipe), setupDetail(recipe))}
      />
      {(kindName(settings) !== '' || settings.callSource !== 'bundled') && (
        <Words as="small" tone="muted">
          {t('tape.alwaysPlain')}
        </Words>
      )}
      <NameField value={typed} onChangeText={setTyped} onSubmitEditing={make} />
      <Pill label={t('tape.make')} icon="add" onPress={make} />
    </Card>
  );
}
