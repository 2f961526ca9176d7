import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '@/i18n';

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
}

export function Confirm({
  title,
  body,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Words tone="secondary">{body}</Words>
      {error && <Notice text={problemText(error)} />}
      <PillRow>
        <Pill label={cancelLabel} onPress={onClose} />
        <Pill
          label={confirmLabel ?? t('common.delete')}
          tone={confirmLabel ? 'action' : 'wrong'}
          onPress={mutate}
          disabled={isPending}
          filled
        />
      </PillRow>
    </Sheet>
  );
}
