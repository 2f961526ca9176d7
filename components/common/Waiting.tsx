import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { t } from '@/i18n';
import { layout, tint } from '@/theme/look';

import { Notice } from './Notice';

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
export function Waiting({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.isError) return <Spinner />;
  return (
    <View style={layout.content}>
      <Notice text={t('common.unreadable')} onAction={query.refetch} />
    </View>
  );
}
