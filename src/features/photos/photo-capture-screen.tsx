import type { CameraView } from 'expo-camera';
import type { CameraObstacle } from './hooks/use-camera';
import type { IconName } from '@/components/ui/icon';
import type { PhotoCategory } from '@/domain/enums';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/layout/screen-header';
import { useMissingRecordExit } from '@/components/ui/use-missing-record-exit';
import { CameraActions, LibraryActions } from './components/capture-actions';
import { CategoryPicker } from './components/category-picker';
import { LatestPhotoButton } from './components/latest-photo-button';
import { MediaLayout } from './components/media-layout';
import { MediaNotice } from './components/media-notice';
import { Viewfinder } from './components/viewfinder';
import { getParentLabel } from './get-parent-label';
import { useCamera } from './hooks/use-camera';
import { useDeferredExit } from './hooks/use-deferred-exit';
import { usePhotoSaving } from './hooks/use-photo-saving';
import { usePhotoParent } from './hooks/use-photos';

const OBSTACLE_ICONS: Record<CameraObstacle, IconName> = {
  undetermined: 'camera-outline',
  denied: 'camera-lock-outline',
  unavailable: 'camera-off-outline',
};

export function PhotoCaptureScreen({ navigation, route: { params: target } }: ScreenProps<'PhotoCapture'>) {
  const { t } = useTranslation('photos');
  const isFocused = useIsFocused();
  const isForSpace = target.fixtureLineId === null;
  const [category, setCategory] = useState<PhotoCategory>(isForSpace ? 'ceiling' : 'fixture');
  const cameraRef = useRef<CameraView>(null);
  const { obstacle, ...camera } = useCamera(cameraRef);
  const { isSaving, saveFromSource, saveFromLibrary } = usePhotoSaving({ ...target, category });
  const parent = usePhotoParent(target).data;
  // Unmounting the camera would abort the capture.
  useDeferredExit(camera.isCapturing);
  useMissingRecordExit({ isMissing: parent === null, message: t(isForSpace ? 'capture.spaceDeleted' : 'capture.fixtureDeleted'), onExit: navigation.goBack });

  return (
    <MediaLayout
      header={(
        <ScreenHeader
          title={t('add')}
          subtitle={getParentLabel(parent?.fixtureLine ?? null, parent?.spaceName)}
          onBack={navigation.goBack}
          trailing={<LatestPhotoButton target={target} isSaving={isSaving} />}
        />
      )}
      media={(
        <View className="mx-2 flex-1 overflow-hidden rounded-card bg-surface">
          {camera.canShowPreview && isFocused && (
            <Viewfinder cameraRef={cameraRef} hint={t(`capture.hints.${category}`)} onReadyChange={camera.setIsReady} onMountError={camera.handleMountError} />
          )}
          {obstacle !== null && (
            <MediaNotice
              icon={OBSTACLE_ICONS[obstacle]}
              title={t(`camera.${obstacle}.title`)}
              message={t(`camera.${obstacle}.message`)}
              action={{ label: t(`camera.${obstacle}.action`), onPress: () => camera.runObstacleAction(obstacle) }}
            />
          )}
        </View>
      )}
      options={<CategoryPicker value={category} onChange={setCategory} />}
      actions={obstacle === null
        ? (
            <CameraActions
              canTakePicture={camera.canTakePicture}
              isCapturing={camera.isCapturing}
              onTakePicture={() => saveFromSource(camera.takePicture)}
              onOpenLibrary={saveFromLibrary}
              onDone={navigation.goBack}
            />
          )
        : <LibraryActions onOpenLibrary={saveFromLibrary} onDone={navigation.goBack} />}
    />
  );
}
