import type { IconName } from '@/components/ui/icon';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type SideButtonProps = { 'icon': IconName; 'label': string; 'aria-label'?: string; 'isDisabled': boolean; 'onPress': () => void };

function SideButton({ icon, label, isDisabled, onPress, ...props }: SideButtonProps) {
  return (
    <Pressable role="button" disabled={isDisabled} onPress={onPress} className="flex-1 items-center gap-1 active:opacity-60" {...props}>
      <View className="size-12 items-center justify-center rounded-full bg-muted">
        <Icon icon={icon} />
      </View>
      <Text variant="label" tone="default" maxFontSizeMultiplier={1.3}>{label}</Text>
    </Pressable>
  );
}

type LibraryActionsProps = { onOpenLibrary: () => void; onDone: () => void };
type CameraActionsProps = LibraryActionsProps & { canTakePicture: boolean; isCapturing: boolean; onTakePicture: () => void };

export function CameraActions({ canTakePicture, isCapturing, onTakePicture, onOpenLibrary, onDone }: CameraActionsProps) {
  const { t } = useTranslation(['photos', 'common']);

  function handleShutterPress(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onTakePicture();
  }

  // Leaving during the capture would stop the camera and lose the shot.
  return (
    <View className="flex-row items-center">
      <SideButton icon="image-multiple-outline" label={t('capture.library')} aria-label={t('capture.chooseFromLibrary')} isDisabled={isCapturing} onPress={onOpenLibrary} />
      <Pressable
        role="button"
        aria-label={t('capture.shutter')}
        disabled={!canTakePicture}
        onPress={handleShutterPress}
        className="size-20 items-center justify-center rounded-full border-4 border-foreground active:opacity-70"
      >
        <View className={cn('size-16 rounded-full bg-accent', !canTakePicture && 'opacity-40')} />
      </Pressable>
      <SideButton icon="check" label={t('common:done')} isDisabled={isCapturing} onPress={onDone} />
    </View>
  );
}

/** Replaces the shutter while the camera cannot be used. */
export function LibraryActions({ onOpenLibrary, onDone }: LibraryActionsProps) {
  const { t } = useTranslation(['photos', 'common']);
  return (
    <View className="flex-row gap-2">
      <Button variant="secondary" icon="image-multiple-outline" label={t('capture.library')} aria-label={t('capture.chooseFromLibrary')} onPress={onOpenLibrary} className="grow" />
      <Button variant="secondary" label={t('common:done')} onPress={onDone} className="grow" />
    </View>
  );
}
