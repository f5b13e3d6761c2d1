import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { TreeRow } from '@/features/audits/tree-rows';
import { useEffect, useRef } from 'react';

/** Brings each new `rowKey` into view once, as soon as its row exists. */
export function useScrollToRow(listRef: RefObject<FlashListRef<TreeRow> | null>, rows: TreeRow[], rowKey: string | null): void {
  const revealedKeyRef = useRef<string>(null);
  const index = rowKey === null ? -1 : rows.findIndex(row => row.key === rowKey);

  useEffect(() => {
    const list = listRef.current;
    if (list === null || index === -1 || revealedKeyRef.current === rowKey) {
      return;
    }
    revealedKeyRef.current = rowKey;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [listRef, index, rowKey]);
}
