import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { useThemeColor } from './use-theme-color';

export function LoadingState() {
  const { t } = useTranslation();
  const color = useThemeColor('accent-text');
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator accessible accessibilityLabel={t('loading')} size="large" color={color} />
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={t('readFailed.title')} message={t('readFailed.message')}>
      <Button icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

type QueryStateProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.isPending ? <LoadingState /> : children(query.data);
}
