import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { AddList } from '@/components/lists/AddList';
import { SavedList } from '@/components/lists/SavedList';
import { useOwnLists } from '@/hooks/useOwnLists';
import { t } from '@/i18n';

/** Where the operator adds, chooses, renames and deletes lists of their own. */
export function CallListsScreen(): ReactElement {
  const { data: lists = [], isError, refetch } = useOwnLists();
  const [news, setNews] = useState<string>();
  function tell(text: string): void {
    setNews(text);
    AccessibilityInfo.announceForAccessibility(text);
  }
  return (
    <Page
      label={t('lists.label')}
      title={t('lists.title')}
      footer={
        news && (
          <Words as="small" role="alert" centred>
            {news}
          </Words>
        )
      }
    >
      <Scroll>
        {isError && <Notice text={t('lists.unreadable')} onAction={refetch} />}
        {lists.length > 0 && <SectionLabel>{t('lists.saved')}</SectionLabel>}
        {lists.map((list) => (
          <SavedList key={list.id} list={list} onNews={tell} />
        ))}
        <AddList onNews={tell} />
      </Scroll>
    </Page>
  );
}
