import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/Confirm';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { Words } from '@/components/common/Words';
import { Caption } from '@/components/settings/Caption';
import { sourceOfList } from '@/core/calls/ownList';
import { useIsDamaged } from '@/hooks/useOwnLists';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { callsText, dotted } from '@/i18n/format';
import { ownLists } from '@/services/callLists';
import type { OwnList } from '@/services/lists/ownLists';
import { layout } from '@/theme/look';

import { NameForm } from './NameForm';

interface Props {
  list: OwnList;
  /** Takes a sentence that must outlast this card, or withdraws the last. */
  onNews: (news: string | undefined) => void;
}

export function SavedList({ list, onNews }: Props): ReactElement {
  const { id, name, count } = list;
  const [source, setSource] = useSetting('callSource');
  const [renaming, setRenaming] = useState(false);
  const inUse = source === sourceOfList(id);
  const damaged = useIsDamaged(id);

  function toggleUse(): void {
    setSource(inUse ? 'bundled' : sourceOfList(id));
    onNews(undefined);
  }

  async function rename(next: string): Promise<void> {
    await ownLists.rename(list, next);
    onNews(undefined);
    setRenaming(false);
  }

  async function remove(): Promise<void> {
    await ownLists.remove(id);
    if (inUse) setSource('bundled');
    onNews(t(inUse ? 'lists.fellBack' : 'lists.deleted', { name }));
  }

  return (
    <Card style={inUse && cardStyles.neon}>
      <Caption
        name={name}
        hint={dotted(callsText(count), inUse && t('lists.inUse'))}
      />
      {damaged && (
        <Words as="small" tone="warning">
          {t('lists.damaged')}
        </Words>
      )}
      {renaming ? (
        <NameForm
          initialName={name}
          saveLabel={t('lists.saveName')}
          onSave={rename}
          onCancel={() => setRenaming(false)}
        />
      ) : (
        <View style={layout.row}>
          <Pill
            label={t(inUse ? 'lists.stopUsing' : 'lists.use')}
            aria-label={`${t(inUse ? 'lists.stopUsing' : 'lists.use')} ${name}`}
            onPress={toggleUse}
            disabled={damaged && !inUse}
            style={layout.fill}
          />
          <RoundButton
            icon="pencil"
            label={t('lists.rename', { name })}
            onPress={() => setRenaming(true)}
          />
          <DeleteButton
            label={t('lists.delete', { name })}
            title={t('lists.deleteTitle', { name })}
            body={t(inUse ? 'lists.deleteInUse' : 'lists.deleteBody')}
            onConfirm={remove}
          />
        </View>
      )}
    </Card>
  );
}
