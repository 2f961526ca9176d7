import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStack } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';

import { RoundButton } from './RoundButton';

/** Opens the drawer. A wide window has the rail instead. */
export function MenuButton(): ReactElement | null {
  const stack = useStack();
  if (useWide()) return null;
  return (
    <RoundButton
      icon="menu"
      label={t('home.menu')}
      onPress={() => stack.dispatch(DrawerActions.openDrawer())}
      filled
    />
  );
}
