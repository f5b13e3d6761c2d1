import type { IconName } from '@/components/ui/icon';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type MediaNoticeProps = { icon: IconName; title: string; message: string; action?: { label: string; onPress: () => void } };

const MIN_WINDOW_HEIGHT_FOR_ICON = 640;

/** Takes the place of the camera or of a photo. It is smaller than `EmptyState`, so that its button fits above the controls. */
export function MediaNotice({ icon, title, message, action }: MediaNoticeProps) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center gap-2 p-5">
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
        <View className="mb-3 size-24 items-center justify-center rounded-full bg-accent-soft">
          <Icon icon={icon} size={44} color="accent-text" />
        </View>
      )}
      <Text variant="title" role="heading" className="text-center">{title}</Text>
      <Text tone="muted" className="max-w-72 text-center">{message}</Text>
      {action && <Button label={action.label} onPress={action.onPress} className="mt-3 px-7" />}
    </ScrollView>
  );
}
