import type { SaveResult } from '@/lib/photos/photo-saver';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Shows a failure in a toast, and passes the message of a success to `onSuccess`. A cancelled picker reports nothing. */
export function reportSaveResult({ savedIds, errors }: SaveResult, onSuccess: (message: string) => void): void {
  const savedCount = savedIds.length;
  if (errors[0] !== undefined) {
    const reason = i18n.t(`photos:saveFailures.${errors[0].failure}`);
    const message = savedCount === 0 ? reason : i18n.t('photos:partlySaved', { savedCount, totalCount: savedCount + errors.length, reason });
    showToast({ tone: 'danger', message });
  }
  else if (savedCount > 0) {
    onSuccess(i18n.t('photos:saved', { count: savedCount }));
  }
}
