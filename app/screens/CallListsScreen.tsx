import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AddList } from '@/components/lists/AddList';
import { ListNews } from '@/components/lists/ListNews';
import { SavedList } from '@/components/lists/SavedList';
import { useOwnLists } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import type { AddedList } from '@/services/lists/ownLists';

/** Where the operator adds, chooses, renames and deletes lists of their own. */
export function CallListsScreen(): ReactElement {
  const { data: lists = [], isError, refetch } = useOwnLists();
  const [news, setNews] = useState<string | AddedList>();
  return (
    <Page
      label={t('lists.label')}
      title={t('lists.title')}
      footer={news && <ListNews news={news} />}
    >
      <Scroll
        aside={
          (isError || lists.length > 0) && (
            <>
              {isError && (
                <Notice text={t('lists.unreadable')} onAction={refetch} />
              )}
              {lists.length > 0 && (
                <SectionLabel>{t('lists.saved')}</SectionLabel>
              )}
              {lists.map((list) => (
                <SavedList key={list.id} list={list} onNews={setNews} />
              ))}
            </>
          )
        }
      >
        <AddList onSaved={setNews} />
      </Scroll>
    </Page>
  );
}
