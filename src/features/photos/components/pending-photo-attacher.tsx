import { showToast } from '@/components/ui/toast';
import { useForegroundEffect } from '@/features/photos/hooks/use-foreground-effect';
import { reportSaveResult } from '@/features/photos/report-save-result';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';

/** Saves the library selection that Android holds after it restarted the app behind the picker. Mount it once. */
export function PendingPhotoAttacher() {
  const { importPendingSelection } = useAccountPhotos();
  useForegroundEffect(async () => reportSaveResult(await importPendingSelection(), message => showToast({ message })));
  return null;
}
