import type { ShownPhoto } from './hooks/use-photos';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import type { UploadState } from '@/domain/enums';

type PhotoStatus = UploadState | 'notDownloaded' | 'missing';

export const PHOTO_STATUS_STYLES: Record<PhotoStatus, { icon: IconName; tone: Tone }> = {
  local: { icon: 'cloud-upload-outline', tone: 'info' },
  uploading: { icon: 'progress-upload', tone: 'info' },
  uploaded: { icon: 'cloud-check-outline', tone: 'success' },
  error: { icon: 'cloud-alert-outline', tone: 'danger' },
  notDownloaded: { icon: 'cloud-download-outline', tone: 'neutral' },
  missing: { icon: 'image-off-outline', tone: 'danger' },
};

export function getPhotoStatus({ fileUri, remotePath, uploadState }: ShownPhoto): PhotoStatus {
  if (fileUri !== null) {
    return uploadState;
  }
  return remotePath === null ? 'missing' : 'notDownloaded';
}
