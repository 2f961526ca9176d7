import { useState, type ReactElement } from 'react';

import { PrivacyLink } from '@/components/about/PrivacyLink';
import { AutoPausedNotice } from '@/components/publish/AutoPublishing';
import { Confirm } from '@/components/common/Confirm';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { RoundButton } from '@/components/common/RoundButton';
import { scoreDetail } from '@/components/publish/scoreDetail';
import { useTapeTitles } from '@/components/tape/useTapeTitles';
import { ScoreList } from '@/components/publish/ScoreList';
import { ScoreRow } from '@/components/publish/ScoreRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import type { OwnScore } from '@/core/api/scores';
import { useOwnScores } from '@/hooks/useScores';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import type { AccountClient } from '@/services/api/accountClient';
import { publicationSync } from '@/services/api/server';
import type { Profile } from '@/services/storage/signInRecord';
import { useAccount } from '@/store/useAccount';

import { CallsignForm } from './CallsignForm';
import { ChangePassword } from './ChangePassword';
import { SignOut } from './SignOut';

interface Props {
  profile: Profile;
  client: AccountClient;
}

export function SignedIn({ profile, client }: Props): ReactElement {
  const { username, callsign } = profile;
  const deleteAccount = useAccount((state) => state.deleteAccount);
  const pages = useOwnScores(client);
  const [doomed, setDoomed] = useState<OwnScore | 'account' | null>(null);
  const tapeTitleOf = useTapeTitles();
  const close = (): void => setDoomed(null);
  return (
    <>
      <ScoreList
        pages={pages}
        emptyText={t('account.noScores')}
        above={<SectionLabel>{t('account.scores')}</SectionLabel>}
        aside={
          <>
            <Words as="heading">{t('account.signedInAs', { username })}</Words>
            <AutoPausedNotice />
            <CallsignForm client={client} saved={callsign} />
            <ChangePassword client={client} />
            <PillRow>
              <SignOut />
              <Pill
                label={t('account.delete')}
                tone="wrong"
                onPress={() => setDoomed('account')}
              />
            </PillRow>
            <PrivacyLink />
          </>
        }
        renderRow={(score) => (
          <ScoreRow
            score={score}
            detail={scoreDetail(score, tapeTitleOf(score))}
            after={
              <RoundButton
                icon="trash-outline"
                label={t('account.deleteScore', {
                  total: score.total,
                  date: dayText(score.createdAt),
                })}
                onPress={() => setDoomed(score)}
              />
            }
          />
        )}
      />
      {doomed === 'account' && (
        <Confirm
          title={t('account.deleteTitle')}
          body={t('account.deleteBody', { username })}
          onConfirm={() => deleteAccount(client)}
          onClose={close}
        />
      )}
      {doomed && doomed !== 'account' && (
        <Confirm
          title={t('account.deleteScoreTitle')}
          body={t('account.deleteScoreBody', {
            total: doomed.total,
            context: doomed.tape ? 'tape' : undefined,
          })}
          onConfirm={() => publicationSync.deleteScore(doomed, client)}
          onClose={close}
        />
      )}
    </>
  );
}
