import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Notice } from './Notice';
import { Pill, type PillProps } from './Pill';
import { PillRow } from './PillRow';
import { problemText } from './problemText';

interface Props extends PillProps {
  onCancel: () => void;
  cancelLabel?: string;
  /** Why the main button's action failed. */
  error?: Error | null;
}

/** A form's main button, with Cancel beside it for as long as nothing has begun. */
export function FormButtons({
  onCancel,
  cancelLabel = t('common.cancel'),
  error,
  ...main
}: Props): ReactElement {
  return (
    <>
      {error && <Notice text={problemText(error)} />}
      <PillRow>
        <Pill label={cancelLabel} onPress={onCancel} disabled={main.busy} />
        <Pill filled {...main} />
      </PillRow>
    </>
  );
}
