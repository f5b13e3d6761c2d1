import type { DialogEntry } from './overlay-store';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from './button';
import { IconTile } from './icon-tile';
import { TRANSITION_DURATION_MS } from './motion';
import { Text } from './text';
import { useAndroidBack } from './use-android-back';

/** Shown by `useConfirm`. A tap outside does not answer it, so the second tap of a double tap cannot dismiss it unread. */
export function Dialog({ title, message, confirmLabel, cancelLabel, icon, tone = 'danger', resolve }: DialogEntry) {
  const { t } = useTranslation();
  const cancel = () => resolve(false);
  useAndroidBack(cancel);

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={cancel} className="flex-1 items-center justify-center p-6">
        <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-scrim" />
        <View className="max-h-full w-full max-w-100 gap-5 rounded-sheet bg-surface p-6 shadow-floating">
          <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-2">
            <IconTile icon={icon ?? (tone === 'danger' ? 'trash-can-outline' : 'help-circle-outline')} tone={tone} className="mb-1" />
            <Text variant="title" role="heading">{title}</Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap gap-3">
            <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={cancel} className="min-w-[45%] grow" />
            <Button label={confirmLabel} variant={tone === 'danger' ? 'danger' : 'primary'} onPress={() => resolve(true)} className="min-w-[45%] grow" />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
