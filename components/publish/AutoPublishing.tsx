import { useState, type ReactElement } from 'react';

import { autoNeedsConfirming, confirmingAuto } from '@/core/publishing';
import { t } from '@/i18n';
import { useOperator } from '@/store/useAccount';
import { useSettings } from '@/store/useSettings';

import { Confirm } from '@/components/common/Confirm';
import { Notice } from '@/components/common/Notice';

/** The only way that automatic publishing is turned on. */
export function ConfirmAuto({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { settings, change } = useSettings();
  const userId = useOperator();
  return (
    <Confirm
      title={t('publish.autoTitle')}
      body={t('publish.autoBody')}
      confirmLabel={t('publish.autoConfirm')}
      onConfirm={() =>
        change(confirmingAuto(settings, userId, new Date().toISOString()))
      }
      onClose={onClose}
    />
  );
}

export function AutoPausedNotice(): ReactElement | null {
  const userId = useOperator();
  const paused = useSettings(
    ({ settings }) => userId !== null && autoNeedsConfirming(settings, userId),
  );
  const [asking, setAsking] = useState(false);
  return (
    <>
      {paused && (
        <Notice
          text={t('publish.autoUnconfirmed')}
          actionLabel={t('publish.autoAgain')}
          onAction={() => setAsking(true)}
        />
      )}
      {asking && <ConfirmAuto onClose={() => setAsking(false)} />}
    </>
  );
}
