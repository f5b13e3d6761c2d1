import type { CameraView } from 'expo-camera';
import type { RefObject } from 'react';
import type { CameraPermission } from '@/lib/photos/photo-services';
import { useEffect, useState } from 'react';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';
import { useForegroundEffect } from './use-foreground-effect';

export type CameraObstacle = 'undetermined' | 'denied' | 'unavailable';

// The image is compressed again after resizing, so a higher value would only slow the shutter.
const CAPTURE_QUALITY = 0.9;

/** The permission and the state of the `CameraView` in `cameraRef`. */
export function useCamera(cameraRef: RefObject<CameraView | null>) {
  const { camera: access } = useAccountPhotos();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  // Returning from Settings with access granted opens the camera.
  useForegroundEffect(() => access.getPermission().then(setPermission));

  // Android also reports an expired "Only this time" grant as denied, and prompts again. After a final denial no prompt appears.
  useEffect(() => {
    void access.getPermission().then(async (initialPermission) => {
      if (initialPermission === 'denied') {
        setPermission(await access.requestPermission());
      }
    });
  }, [access]);

  const obstacleActions: Record<CameraObstacle, () => void> = {
    undetermined: () => void access.requestPermission().then(setPermission),
    denied: () => void access.openSettings(),
    unavailable: () => setIsUnavailable(false),
  };
  const hardwareObstacle = isUnavailable ? 'unavailable' : null;
  const obstacle: CameraObstacle | null = permission === 'granted' ? hardwareObstacle : permission;

  async function takePicture(): Promise<string[]> {
    setIsCapturing(true);
    const picture = await Promise.resolve(cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY })).finally(() => setIsCapturing(false));
    if (picture === undefined) {
      throw new Error('takePicture needs a mounted CameraView');
    }
    return [picture.uri];
  }

  return {
    obstacle,
    canShowPreview: permission === 'granted' && !isUnavailable,
    /** iOS rejects a capture while the previous one runs. */
    canTakePicture: isReady && !isCapturing,
    isCapturing,
    takePicture,
    runObstacleAction: (shownObstacle: CameraObstacle) => obstacleActions[shownObstacle](),
    setIsReady,
    handleMountError: () => setIsUnavailable(true),
  };
}
