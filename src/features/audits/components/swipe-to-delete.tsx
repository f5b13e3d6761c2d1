import type { ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const DELETE_THRESHOLD = 64;

/** Calls `onDelete` after a swipe to the left and springs back. Screen readers use the card's menu instead. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function requestDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      // A swipe to the right belongs to the drawer.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      containerStyle={{ overflow: 'visible' }}
      onSwipeableWillOpen={requestDelete}
      renderRightActions={() => (
        <View aria-hidden className="w-27 pl-3">
          <View className="flex-1 items-center justify-center gap-1 rounded-card bg-danger">
            <Icon icon="trash-can-outline" color="on-danger" />
            <Text variant="label" className="font-semibold text-on-danger">{t('delete')}</Text>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
