import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  className?: string;
};

export function ProgressBar({ progress, label, className }: ProgressBarProps) {
  const percentage = clamp(progress * 100, 0, 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={Math.round(percentage)} className={cn('h-2 overflow-hidden rounded-full bg-muted', className)}>
      {percentage > 0 && <View className="h-full min-w-2 rounded-full bg-accent" style={{ width: `${percentage}%` }} />}
    </View>
  );
}
