import type { ShownPhoto } from './use-photos';
import { useState } from 'react';

/** Follows the selected photo while the list changes. If it is deleted, its neighbor is selected. */
export function usePhotoSelection(photos: ShownPhoto[], initialPhotoId: string) {
  const [selection, setSelection] = useState({ photoId: initialPhotoId, lastIndex: -1 });
  const foundIndex = photos.findIndex(photo => photo.id === selection.photoId);
  if (foundIndex !== -1 && foundIndex !== selection.lastIndex) {
    setSelection({ ...selection, lastIndex: foundIndex });
  }

  function selectIndex(index: number): void {
    setSelection({ photoId: photos[index]?.id ?? selection.photoId, lastIndex: index });
  }

  return { photo: photos[foundIndex] ?? photos[selection.lastIndex] ?? photos.at(-1), selectIndex };
}
