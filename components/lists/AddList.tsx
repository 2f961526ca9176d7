import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { ListRefused, sourceOfList } from '@/core/calls/ownList';
import { t } from '@/i18n';
import { refusalText } from '@/i18n/format';
import { ownLists } from '@/services/callLists';
import { readPastedList, readPickedList } from '@/services/lists/importList';
import { useSettings } from '@/store/useSettings';
import { space } from '@/theme/look';

import { ListPreview } from './ListPreview';
import { NameForm } from './NameForm';

/** Reads a file or a paste, shows what it holds, and only then saves it. */
export function AddList({
  onNews,
}: {
  onNews: (news: string) => void;
}): ReactElement {
  const [pasted, setPasted] = useState('');
  const reading = useMutation({
    mutationFn: (from: 'file' | 'paste') =>
      from === 'file' ? readPickedList() : readPastedList(pasted),
    gcTime: 0,
  });
  const { data: draft, error, isPending, variables: from } = reading;

  async function save(name: string, calls: string[]): Promise<void> {
    const list = await ownLists.add(name, calls);
    useSettings.getState().change({ callSource: sourceOfList(list.id) });
    if (from === 'paste') setPasted('');
    reading.reset();
    onNews(t('lists.nowInUse', { name: list.name }));
  }

  if (draft) {
    return (
      <>
        <SectionLabel>{t('lists.preview')}</SectionLabel>
        <Card style={cardStyles.neon}>
          <ListPreview found={draft} />
          <NameForm
            initialName={draft.name}
            saveLabel={t('lists.save')}
            onSave={(name) => save(name, draft.calls)}
            onCancel={reading.reset}
          />
        </Card>
      </>
    );
  }

  const problem =
    error instanceof ListRefused
      ? refusalText(error.reason)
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
