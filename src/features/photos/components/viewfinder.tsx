import type { Ref } from 'react';
import { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { cn } from 'tailwind-variants';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCameraZoom } from '@/features/photos/hooks/use-camera-zoom';
import { ZoomControl } from './zoom-control';

type ViewfinderProps = {
  cameraRef: Ref<CameraView>;
  hint: string;
  onReadyChange: (isReady: boolean) => void;
  onMountError: () => void;
};

export function Viewfinder({ cameraRef, hint, onReadyChange, onMountError }: ViewfinderProps) {
  const { t } = useTranslation('photos');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { level, zoom, changeLevel, pinchGesture } = useCameraZoom();
  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return (
    <View className="flex-1 justify-between">
      <GestureDetector gesture={pinchGesture}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraView ref={cameraRef} zoom={zoom} enableTorch={isTorchOn} onCameraReady={() => onReadyChange(true)} onMountError={onMountError} style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
      <View pointerEvents="none" className="m-3 self-center rounded-2xl bg-surface px-3 py-1.5">
        <Text variant="label" tone="default" maxFontSizeMultiplier={1.3} className="text-center">{hint}</Text>
      </View>
      <View pointerEvents="box-none" className="flex-row items-center justify-between p-3">
        <Pressable
          role="switch"
          aria-label={t('capture.torch')}
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          className={cn('size-12 items-center justify-center rounded-full active:opacity-60', isTorchOn ? 'bg-accent' : 'bg-surface')}
        >
          <Icon icon={isTorchOn ? 'flashlight' : 'flashlight-off'} color={isTorchOn ? 'on-accent' : 'foreground'} />
        </Pressable>
        <ZoomControl level={level} onStep={changeLevel} />
      </View>
    </View>
  );
}
