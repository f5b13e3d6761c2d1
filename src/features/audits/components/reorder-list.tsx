import type { RowMove } from '@/features/audits/hooks/use-sibling-order';
import type { Sibling } from '@/lib/database/sibling-order';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { cn } from 'tailwind-variants';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

type ReorderRowProps = { sibling: Sibling; isFirst: boolean; isLast: boolean; isSelected: boolean; onMove: (move: RowMove) => void };

function ReorderRow({ sibling: { id, name }, isFirst, isLast, isSelected, onMove }: ReorderRowProps) {
  const { t } = useTranslation('audits');
  return (
    <Card className={cn('flex-row items-center p-0 pr-1.5', isSelected && 'bg-accent-soft')}>
      <Sortable.Handle>
        <View testID="drag-handle" className="size-14 items-center justify-center">
          <Icon icon="drag" size={26} color="muted-foreground" />
        </View>
      </Sortable.Handle>
      <Text variant="heading" numberOfLines={2} className="flex-1 py-2">{name}</Text>
      <IconButton icon="arrow-up" variant="plain" label={t('reorder.moveUp', { name })} isDisabled={isFirst} onPress={() => onMove({ id, offset: -1 })} />
      <IconButton icon="arrow-down" variant="plain" label={t('reorder.moveDown', { name })} isDisabled={isLast} onPress={() => onMove({ id, offset: 1 })} />
    </Card>
  );
}

type ReorderListProps = { siblings: Sibling[]; selectedId: string; onMove: (move: RowMove) => void };

export function ReorderList({ siblings, selectedId, onMove }: ReorderListProps) {
  const { t } = useTranslation('audits');
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const { height: windowHeight } = useWindowDimensions();

  // The grid exposes no row offsets. Rows are of nearly equal height, so the index gives a close estimate.
  function scrollToSelectedRow(_contentWidth: number, contentHeight: number) {
    const rowOffset = contentHeight * siblings.findIndex(sibling => sibling.id === selectedId) / siblings.length;
    scrollableRef.current?.scrollTo({ y: Math.max(0, rowOffset - windowHeight / 3), animated: false });
  }

  return (
    <Animated.ScrollView ref={scrollableRef} onContentSizeChange={scrollToSelectedRow} style={{ flex: 1 }}>
      <View className="gap-3 px-4 pb-3">
        <Text variant="caption" className="px-1">{t('reorder.hint')}</Text>
        <Sortable.Grid
          data={siblings}
          rowGap={8}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          // Activation takes a frame, and by default a finger that moves 5 points meanwhile cancels the drag.
          dragActivationFailOffset={windowHeight}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          scrollableRef={scrollableRef}
          onDragEnd={({ key, fromIndex, toIndex }) => onMove({ id: key, offset: toIndex - fromIndex })}
          renderItem={({ item, index }) => (
            <ReorderRow sibling={item} isFirst={index === 0} isLast={index === siblings.length - 1} isSelected={item.id === selectedId} onMove={onMove} />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}
