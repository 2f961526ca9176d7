import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { afterSettling } from '@/store/useSettling';

import { Notice } from './Notice';
import { Pill } from './Pill';
import { PillRow } from './PillRow';
import { problemText } from './problemText';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface Props {
  title: string;
  body: string;
  /** Without it, the action is a deletion. */
  confirmLabel?: string;
  cancelLabel?: string;
  /** The sheet stays open, and says why, if this fails. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
  /** Follows a success once the sheet has gone. Leave the screen only here. */
  afterClose?: () => void;
}

export function Confirm({
  title,
  body,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
  afterClose,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess() {
      onClose();
      if (afterClose) afterSettling(afterClose);
    },
  });
  // What has begun cannot be called back, so nothing offers to cancel it.
  function cancel(): void {
    if (!isPending) onClose();
  }
  return (
    <Sheet title={title} onClose={cancel}>
      <Words tone="secondary">{body}</Words>
      {error && <Notice text={problemText(error)} />}
      <PillRow>
        <Pill label={cancelLabel} onPress={cancel} disabled={isPending} />
        <Pill
          label={confirmLabel ?? t('common.delete')}
          tone={confirmLabel ? 'action' : 'wrong'}
          onPress={mutate}
          busy={isPending}
          filled
        />
      </PillRow>
    </Sheet>
  );
}
