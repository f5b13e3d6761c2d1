import type { ImageSource, PhotoDestination, SaveResult } from '@/lib/photos/photo-saver';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reportSaveResult } from '@/features/photos/report-save-result';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';

/** A save keeps the destination of the moment it started, and completes even if the screen closes. */
export function usePhotoSaving(destination: PhotoDestination) {
  const { savePhotos, importFromLibrary } = useAccountPhotos();
  const [runningCount, setRunningCount] = useState(0);

  async function trackSave(save: Promise<SaveResult>): Promise<void> {
    setRunningCount(count => count + 1);
    const result = await save;
    setRunningCount(count => count - 1);
    reportSaveResult(result, AccessibilityInfo.announceForAccessibility);
  }

  return {
    isSaving: runningCount > 0,
    saveFromSource: (source: ImageSource) => void trackSave(savePhotos(source, destination)),
    saveFromLibrary: () => void trackSave(importFromLibrary(destination)),
  };
}
