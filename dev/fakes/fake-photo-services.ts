import type { FakePhotoFiles } from './fake-photo-files';
import type { FakePhotoStore } from './fake-photo-store';
import type { CameraPermission, PhotoServices } from '@/lib/photos/photo-services';
import { PhotoSaveError } from '@/lib/photos/photo-save-error';
import { createFakePhotoFiles } from './fake-photo-files';
import { createFakePhotoStore } from './fake-photo-store';

type Bytes = Uint8Array<ArrayBuffer>;

/** What the system would answer. Tests assign to these fields. */
type FakeDeviceState = {
  cameraPermission: CameraPermission;
  /** Whether the system prompts although the permission is denied, as Android does until the denial is final. */
  canAskAgain: boolean;
  /** The auditor's answer to the permission prompt. */
  promptAnswer: CameraPermission;
  openedSettingsCount: number;
  /** What the auditor selects in the picker. Empty means Cancel, and null means that the picker never returns. */
  librarySelection: Bytes[] | null;
  /** The selection that Android holds after it restarted the app. */
  pendingSelection: Bytes[];
};

type FakePhotoServices = PhotoServices & { files: FakePhotoFiles; device: FakeDeviceState; remote: FakePhotoStore };

const JPEG_START = [0xFF, 0xD8];
const JPEG_END = [0xFF, 0xD9];

/** Bytes between JPEG markers, which differ for each `label`. They cannot be decoded. */
export function createFakeJpeg(label = 'photo'): Bytes {
  return Uint8Array.from([...JPEG_START, ...new TextEncoder().encode(label), ...JPEG_END]);
}

export function createFakePhotoServices(remote: FakePhotoStore = createFakePhotoStore()): FakePhotoServices {
  const files = createFakePhotoFiles(remote.download);
  const device: FakeDeviceState = {
    cameraPermission: 'granted',
    canAskAgain: false,
    promptAnswer: 'granted',
    openedSettingsCount: 0,
    librarySelection: [createFakeJpeg()],
    pendingSelection: [],
  };

  return {
    files,
    device,
    remote,
    async compressImage(sourceUri) {
      const bytes = await files.readBytes(sourceUri);
      if (bytes[0] !== JPEG_START[0]) {
        throw new PhotoSaveError('unreadable', `file ${sourceUri} is not an image`);
      }
      return { uri: files.writeTemporaryFile(bytes), width: 2048, height: 1536 };
    },
    camera: {
      getPermission: async () => device.cameraPermission,
      async requestPermission() {
        if (device.cameraPermission === 'undetermined' || device.canAskAgain) {
          device.cameraPermission = device.promptAnswer;
        }
        return device.cameraPermission;
      },
      async openSettings() {
        device.openedSettingsCount += 1;
      },
    },
    library: {
      pickImages: async () => device.librarySelection?.map(files.writeTemporaryFile) ?? new Promise<never>(() => {}),
      takePendingImages: async () => device.pendingSelection.splice(0).map(files.writeTemporaryFile),
    },
    store: remote.createClient(files),
  };
}
