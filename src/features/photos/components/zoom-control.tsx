import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconButton } from '@/components/ui/icon-button';
import { ZOOM_STEP_COUNT } from '@/features/photos/hooks/use-camera-zoom';

type ZoomControlProps = { level: number; onStep: (delta: number) => void };

/** Shows steps and no factor, because the camera does not report its magnification. */
export function ZoomControl({ level, onStep }: ZoomControlProps) {
  const { t } = useTranslation('photos');
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-surface">
      <IconButton icon="magnify-minus-outline" label={t('capture.zoomOut')} isDisabled={level === 0} onPress={() => onStep(-1)} />
      <View aria-hidden className="flex-row items-center gap-1.5">
        {range(ZOOM_STEP_COUNT + 1).map(step => (
          <View key={step} className={cn('w-1 rounded-full', step === Math.round(level) ? 'h-5 bg-accent' : 'h-2.5 bg-muted-foreground')} />
        ))}
      </View>
      <IconButton icon="magnify-plus-outline" label={t('capture.zoomIn')} isDisabled={level === ZOOM_STEP_COUNT} onPress={() => onStep(1)} />
    </View>
  );
}
