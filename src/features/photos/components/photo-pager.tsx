import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePageSwipe } from '@/features/photos/hooks/use-page-swipe';
import { usePhotoZoom } from '@/features/photos/hooks/use-photo-zoom';
import { PhotoPage } from './photo-page';

type PhotoPagerProps = { photos: ShownPhoto[]; photo: ShownPhoto; onIndexChange: (index: number) => void };

const PAGE_GAP = 16;

/** Shows `photo`, and mounts only its two neighbors, because each decoded image takes 12 MB. */
export function PhotoPager({ photos, photo, onIndexChange }: PhotoPagerProps) {
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height });
  const index = photos.indexOf(photo);
  const pageWidth = frame.width + PAGE_GAP;
  const zoom = usePhotoZoom(photo, frame);
  const swipe = usePageSwipe({ index, pageCount: photos.length, pageWidth, zoom: zoom.transform, onIndexChange });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(swipe.gesture, ...zoom.gestures)}>
      <View collapsable={false} onLayout={event => setFrame(event.nativeEvent.layout)} className="flex-1 overflow-hidden">
        {photos.map((pagePhoto, pageIndex) => Math.abs(pageIndex - index) <= 1 && (
          <PhotoPage
            key={pagePhoto.id}
            photo={pagePhoto}
            index={pageIndex}
            isSelected={pageIndex === index}
            pageWidth={pageWidth}
            position={swipe.position}
            zoom={zoom.transform}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
