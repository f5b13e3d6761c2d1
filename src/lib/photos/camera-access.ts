import type { CameraAccess } from './photo-services';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export const cameraAccess: CameraAccess = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};
