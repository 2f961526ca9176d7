import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useHasLasted } from '@/hooks/useHasLasted';
import { t } from '@/i18n';
import { layout, tint } from '@/theme/look';

import { Notice } from './Notice';
import { ReloadButton } from './ReloadButton';

const SLOW_MS = 400;

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={tint.action}
      style={layout.content}
    />
  );
}

/** Stands in for what storage has not yet given, or could not give. */
export function Waiting({
  query,
}: {
  query: UseQueryResult;
}): ReactElement | null {
  // Storage mostly answers sooner than a spinner could be seen.
  const slow = useHasLasted(SLOW_MS);
  if (!query.isError) return slow ? <Spinner /> : null;
  return (
    <View style={layout.content}>
      <Notice text={t('common.unreadable')} onAction={query.refetch}>
        <ReloadButton />
      </Notice>
    </View>
  );
}
