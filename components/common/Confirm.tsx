import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { t } from '@/i18n';

import { FormButtons } from './FormButtons';
import { RoundButton } from './RoundButton';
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
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
  });
  // What has begun cannot be called back, so nothing offers to cancel it.
  function cancel(): void {
    if (!isPending) onClose();
  }
  return (
    <Sheet title={title} onClose={cancel}>
      <Words tone="secondary">{body}</Words>
      <FormButtons
        label={confirmLabel ?? t('common.delete')}
        tone={confirmLabel ? 'action' : 'wrong'}
        onPress={mutate}
        onCancel={onClose}
        cancelLabel={cancelLabel}
        busy={isPending}
        error={error}
      />
    </Sheet>
  );
}

/** A bin that asks before it deletes. It must not stand in a List's row, which is reused. */
export function DeleteButton({
  label,
  ...question
}: Omit<Props, 'onClose'> & { label: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && <Confirm {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
