import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useStack } from '@/hooks/routes';
import { useCramped, useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

import { Column } from './Column';
import { RoundButton } from './RoundButton';
import { TitleCard } from './TitleCard';
import { TAKES_FOCUS } from './webProps';
import { Words } from './Words';

interface Props {
  title: string;
  label?: string;
  /** A tab has no way back, and in a narrow window the tab bar below it. */
  tab?: boolean;
  /** Takes the place of the Back button. */
  left?: ReactNode;
  right?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  label,
  tab,
  left,
  right,
  footer,
  children,
}: Props): ReactElement {
  const stack = useStack();
  const wide = useWide();
  const cramped = useCramped();
  const back = (
    <RoundButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={stack.goBack}
      filled
    />
  );
  return (
    <Column clearsBottom={!tab || wide} wide={wide}>
      <TitleCard left={tab || left !== undefined ? left : back} right={right}>
        {label && !cramped && (
          <Words as="small" tone="muted" centred>
            {label}
          </Words>
        )}
        <Words
          as={cramped ? 'strong' : 'title'}
          role="heading"
          // Phones shrink a title to fit; a browser can only wrap it.
          numberOfLines={Platform.select({ native: 1 })}
          adjustsFontSizeToFit
          {...(!tab && TAKES_FOCUS)}
          centred
        >
          {title}
        </Words>
      </TitleCard>
      {/* Reversed, so that Tab reaches the main actions before a long list. */}
      <View style={styles.body}>
        {footer && <View style={[layout.column, styles.footer]}>{footer}</View>}
        <View style={layout.fill}>{children}</View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'column-reverse', marginTop: space(1) },
  footer: {
    paddingHorizontal: space(4),
    paddingTop: space(2),
    paddingBottom: space(3),
    gap: space(2),
  },
});
