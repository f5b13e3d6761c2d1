import type { ReactNode } from 'react';
import type { IconSource } from './icon';
import type { Tone } from './tone';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tone';

type EmptyStateProps = {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  className?: string;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone = 'accent', className, children }: EmptyStateProps) {
  const { backgroundClassName, color } = TONES[tone];
  const isShortWindow = useIsShortWindow();
  return (
    <View className={cn('grow items-center justify-center px-6 py-6', className)}>
      {!isShortWindow && (
        <View className="mb-4 size-42 items-center justify-center">
          <View className={cn('absolute inset-0 rounded-full opacity-50', backgroundClassName)} />
          <View className={cn('size-31 items-center justify-center rounded-full', backgroundClassName)}>
            <Icon icon={icon} size={60} color={color} />
          </View>
        </View>
      )}
      <Text variant="title" role="heading" className="text-center text-[24px] leading-[30px]">{title}</Text>
      {message !== undefined && <Text tone="muted" className="mt-2 max-w-80 text-center">{message}</Text>}
      {children !== undefined && <View className="mt-6 gap-3">{children}</View>}
    </View>
  );
}
