import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { ScopedTheme } from 'uniwind';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';

type MediaLayoutProps = { header: ReactNode; media: ReactNode; options?: ReactNode; actions?: ReactNode };

/**
 * The camera's and the viewer's frame, dark in both themes. In landscape the controls move to a side panel.
 * `media` keeps its position in the tree, so a rotation does not restart the camera.
 */
export function MediaLayout({ header, media, options, actions }: MediaLayoutProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const isLandscape = width > height;
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className={cn('flex-1 bg-background', isLandscape && 'flex-row')} style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {!isLandscape && header}
        <View className={cn('flex-1', isLandscape && 'pt-3')} style={{ paddingBottom: isLandscape ? Math.max(bottom, 12) : 0 }}>{media}</View>
        <View className={isLandscape ? 'w-[40%] max-w-90 min-w-76' : 'w-full max-w-160 self-center'}>
          {isLandscape && header}
          <View className={cn(isLandscape && 'flex-1', isShortWindow ? 'justify-end' : 'justify-center')}>
            <ScreenFooter variant="plain" className="shrink">
              <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-3">{options}</ScrollView>
              {actions}
            </ScreenFooter>
          </View>
        </View>
      </View>
    </ScopedTheme>
  );
}
