import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { ListRefused } from '@/core/calls/ownList';
import { t } from '@/i18n';
import { listRefusalText } from '@/i18n/format';
import { readPastedList, readPickedList } from '@/services/lists/importList';
import type { AddedList } from '@/services/lists/ownLists';
import { space } from '@/theme/look';

import { DraftCard } from './DraftCard';

/** Reads a file or a paste, shows what it holds, and only then saves it. */
export function AddList({
  onSaved,
}: {
  onSaved: (list: AddedList) => void;
}): ReactElement {
  const [pasted, setPasted] = useState('');
  const reading = useMutation({
    mutationFn: (from: 'file' | 'paste') =>
      from === 'file' ? readPickedList() : readPastedList(pasted),
    gcTime: 0,
  });
  const { data: draft, error, isPending, variables: from } = reading;

  function saved(list: AddedList): void {
    if (from === 'paste') setPasted('');
    reading.reset();
    onSaved(list);
  }

  if (draft) {
    return <DraftCard first={draft} onSaved={saved} onCancel={reading.reset} />;
  }

  const problem =
    error instanceof ListRefused
      ? listRefusalText(error.reason)
      : error && t('lists.fileFailed');
  return (
    <>
      <SectionLabel>{t('lists.add')}</SectionLabel>
      <Card>
        <Words as="small" tone="secondary">
          {t('lists.intro')}
        </Words>
        <Pill
          label={t('lists.pick')}
          icon="document-text-outline"
          onPress={() => reading.mutate('file')}
          busy={isPending && from === 'file'}
          filled
        />
        {problem && from === 'file' && <Notice text={problem} />}
        <Field
          label={t('lists.paste')}
          value={pasted}
          onChangeText={setPasted}
          error={(from === 'paste' && problem) || undefined}
          autoCapitalize="characters"
          spellCheck={false}
          multiline
          style={styles.paste}
        />
        <Pill
          label={t('lists.readPasted')}
          onPress={() => reading.mutate('paste')}
          busy={isPending && from === 'paste'}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  paste: { height: 104, paddingVertical: space(2), textAlignVertical: 'top' },
});
