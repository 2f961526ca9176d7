import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Card, cardStyles } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Toggle } from '@/components/settings/Toggle';
import { sourceOfList, type ListRefused } from '@/core/calls/ownList';
import { t } from '@/i18n';
import { listRefusalText } from '@/i18n/format';
import { ownLists } from '@/services/callLists';
import type { ListDraft } from '@/services/lists/importList';
import type { AddedList } from '@/services/lists/ownLists';
import { useSettings } from '@/store/useSettings';

import { ListPreview } from './ListPreview';
import { NameForm } from './NameForm';

interface Props {
  /** The calls as they were read before any column was chosen. */
  first: ListDraft;
  onSaved: (list: AddedList) => void;
  onCancel: () => void;
}

/** A list that has been read, with its columns to choose and its name to give. */
export function DraftCard({ first, onSaved, onCancel }: Props): ReactElement {
  const [draft, setDraft] = useState(first);
  const choosing = useMutation<ListDraft, ListRefused, number[]>({
    mutationFn: first.withColumns,
    gcTime: 0,
  });
  const { isPending, variables, error } = choosing;
  const chosen = isPending
    ? variables
    : draft.columns.filter(({ taken }) => taken).map(({ index }) => index);

  function choose(index: number, on: boolean): void {
    const next = draft.columns
      .map((column) => column.index)
      .filter((each) => (each === index ? on : chosen.includes(each)));
    choosing.mutate(next, { onSuccess: (read) => setDraft(read) });
  }

  async function save(name: string): Promise<void> {
    const { calls, facts } = isPending
      ? await first.withColumns(chosen)
      : draft;
    const list = await ownLists.add(name, calls, facts);
    useSettings.getState().change({ callSource: sourceOfList(list.id) });
    onSaved(list);
  }

  return (
    <>
      <SectionLabel>{t('lists.preview')}</SectionLabel>
      <Card style={cardStyles.neon}>
        <ListPreview found={draft} />
        {draft.columns.length > 1 &&
          draft.columns.map(({ index, heading, example }) => (
            <Toggle
              key={index}
              name={t(heading ? 'lists.headedColumn' : 'lists.column', {
                number: index + 1,
                heading,
              })}
              hint={t('lists.columnExample', { example })}
              on={chosen.includes(index)}
              onChange={(on) => choose(index, on)}
            />
          ))}
        {error && (
          <Notice
            text={
              error.reason === 'noCalls'
                ? t('lists.columnNeeded')
                : listRefusalText(error.reason)
            }
          />
        )}
        <NameForm
          initialName={draft.name}
          saveLabel={t('lists.save')}
          onSave={save}
          onCancel={onCancel}
        />
      </Card>
    </>
  );
}
