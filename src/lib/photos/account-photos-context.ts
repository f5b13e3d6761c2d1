import type { AccountPhotos } from './account-photos';
import { createRequiredContext } from '@/lib/create-required-context';

export const [AccountPhotosContext, useAccountPhotos] = createRequiredContext<AccountPhotos>('AccountPhotosContext');
