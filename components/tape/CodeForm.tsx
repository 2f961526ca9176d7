import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { nameIn } from '@/core/tape/name';
import { playableTape } from '@/core/tape/readCode';
import { t } from '@/i18n';

import { tapeLink, type TapeLink } from './tapeLink';

interface Props {
  initial?: string;
  onOpen: (link: TapeLink) => void;
}

/** Takes a tape's code or link, and says what is wrong with a bad one. */
export function CodeForm({ initial = '', onOpen }: Props): ReactElement {
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string>();

  function open(): void {
    const { tape, problem } = playableTape(typed, new Date());
    setError(typed.trim() === '' ? t('tape.empty') : problem);
    if (tape) onOpen(tapeLink(tape.code, nameIn(typed)));
  }

  return (
    <Card>
      <Field
        label={t('tape.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={open}
        error={error}
        autoComplete="off"
        returnKeyType="go"
      />
      <Pill label={t('tape.open')} onPress={open} />
    </Card>
  );
}
