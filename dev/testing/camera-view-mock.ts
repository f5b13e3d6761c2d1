import type { CameraViewProps } from 'expo-camera';
import type { Ref } from 'react';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

type CameraHandle = { takePictureAsync: () => Promise<{ uri: string }> };

/** The hardware behind `CameraViewMock`. A test assigns `isAvailable` and `takePictureAsync`, and reads `props`. */
export const cameraHardware = {
  isAvailable: true,
  takePictureAsync: jest.fn<ReturnType<CameraHandle['takePictureAsync']>, []>(),
  /** Null while no camera is mounted. */
  props: null as CameraViewProps | null,
};

/** Replaces expo-camera's `CameraView`, whose native view does not exist in Jest. */
export function CameraViewMock({ ref, ...props }: CameraViewProps & { ref: Ref<CameraHandle> }) {
  useImperativeHandle(ref, () => cameraHardware);
  const startCamera = useEffectEvent(() => cameraHardware.isAvailable ? props.onCameraReady?.() : props.onMountError?.({ message: 'no camera' }));
  useEffect(() => startCamera(), []);
  useEffect(() => {
    cameraHardware.props = props;
    return () => {
      cameraHardware.props = null;
    };
  });
  return null;
}
