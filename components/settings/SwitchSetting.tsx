import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

import { Toggle } from './Toggle';

interface Props {
  field: 'binaural' | 'noPortables' | 'resultTones' | 'keepEarphonesAwake';
  children?: ReactNode;
}

export function SwitchSetting({ field, children }: Props): ReactElement {
  const [on, onChange] = useSetting(field);
  return (
    <Card>
      <Toggle
        name={t(`settings.${field}`)}
        hint={t(`settings.${field}Hint`)}
        on={on}
        onChange={onChange}
      />
      {children}
    </Card>
  );
}
