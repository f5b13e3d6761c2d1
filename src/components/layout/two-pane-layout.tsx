import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTwoPane } from './use-is-two-pane';

type TwoPaneLayoutProps = {
  listPane: ReactNode;
  detailPane: ReactNode;
  /** The pane that is shown when only one fits. It stays mounted when rotation adds or removes the other. */
  narrowPane: 'list' | 'detail';
};

export function TwoPaneLayout({ listPane, detailPane, narrowPane }: TwoPaneLayoutProps) {
  const isTwoPane = useIsTwoPane();
  return (
    <View className="flex-1 flex-row">
      {(isTwoPane || narrowPane === 'list') && <View className={isTwoPane ? 'w-[42%] max-w-102.5 overflow-hidden border-r border-border' : 'flex-1'}>{listPane}</View>}
      {(isTwoPane || narrowPane === 'detail') && <View className={isTwoPane ? 'flex-1 overflow-hidden' : 'flex-1'}>{detailPane}</View>}
    </View>
  );
}
