import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Words } from '@/components/common/Words';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { layout, space, THUMB, tint } from '@/theme/look';

import type { PublishState } from './publishState';

interface Props {
  state: PublishState;
  title?: string;
  /** Queues or retries what the line speaks of. */
  onSend: () => Promise<void>;
  /** The way to the board on which a published score stands. */
  board?: { label: string; onPress: () => void };
  testID: string;
  /** A further button. */
  children?: ReactNode;
}

/** One compact row: how publishing stands, and the one thing to do about it. */
export function PublishLine({
  state: { text, action, busy, wrong },
  title,
  onSend,
  board,
  testID,
  children,
}: Props): ReactElement {
  const stack = useStack();
  const { mutate, isPending, error } = useMutation({ mutationFn: onSend });
  const openAccount = (): void => stack.navigate('Account');
  const actions = {
    publish: { label: t('publish.publish'), onPress: mutate },
    claim: { label: t('publish.claimIt'), onPress: mutate },
    retry: { label: t('common.retry'), onPress: mutate },
    account: { label: t('publish.account'), onPress: openAccount },
    password: { label: t('publish.password'), onPress: openAccount },
    board,
  };
  const button = action && actions[action];
  return (
    <Card
      style={[layout.spread, styles.card, wrong && styles.wrong]}
      testID={testID}
    >
      <View
        style={[
          layout.row,
          styles.status,
          (action === 'password' || action === 'claim') && styles.long,
        ]}
        role="status"
        aria-live="polite"
      >
        {busy ? (
          <ActivityIndicator color={tint.action} aria-hidden />
        ) : (
          <Icon
            name={wrong ? 'warning-outline' : 'podium-outline'}
            tone={wrong ? 'warning' : 'action'}
          />
        )}
        <View style={layout.fill}>
          {title && <Words as="strong">{title}</Words>}
          <Words as="small">{text}</Words>
          {error && (
            <Words as="small" tone="warning">
              {problemText(error)}
            </Words>
          )}
        </View>
      </View>
      {button && (
        <Pill
          {...button}
          tone={wrong ? 'warning' : 'action'}
          busy={isPending}
          style={layout.grow}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space(2),
    paddingHorizontal: space(3),
    rowGap: space(2),
  },
  wrong: { borderColor: tint.warning },
  // The button keeps its size beside the text, and fills a line of its own.
  status: { flexGrow: 100, flexBasis: 150, minHeight: THUMB },
  long: { flexBasis: 260 },
});
