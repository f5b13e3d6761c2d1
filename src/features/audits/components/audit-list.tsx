import type { Audit } from '@/domain/records';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColumnCount } from '@/components/layout/use-column-count';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { createSearchMatcher, foldSearchText } from '@/domain/search';
import { AuditCard } from './audit-card';

function filterAudits(audits: Audit[], searchText: string): Audit[] {
  const isMatch = createSearchMatcher(searchText);
  return searchText === '' ? audits : audits.filter(audit => isMatch(foldSearchText(`${audit.siteName} ${audit.client ?? ''}`)));
}

export function AuditList({ audits }: { audits: Audit[] }) {
  const { t } = useTranslation('audits');
  const [searchText, setSearchText] = useState('');
  const { columnCount, onLayout } = useColumnCount();

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        data={filterAudits(audits, searchText)}
        keyExtractor={audit => audit.id}
        numColumns={columnCount}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 10 }}
        ListHeaderComponent={<SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} className="mx-1.5 mb-3" />}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('list.noMatchTitle')} message={t('list.noMatchMessage', { searchText: searchText.trim() })} />}
        renderItem={({ item: audit }) => <View className="px-1.5 pb-3"><AuditCard audit={audit} /></View>}
      />
    </View>
  );
}
