import type { Control } from '@/domain/records';
import { Pressable, View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useSheet } from '@/components/ui/use-sheet';
import { NUMBER_RANGES } from '@/domain/limits';
import { CONTROL_ICONS, CONTROL_TONES, getControlKindLabel, getControlTypeLabel } from '@/features/controls/control-labels';
import { useConfirmControlDeletion } from '@/features/controls/hooks/use-confirm-control-deletion';
import { useAdjustControlQuantity } from '@/features/controls/hooks/use-controls';
import { EditControlSheet } from './edit-control-sheet';

export function ControlRow({ control }: { control: Control }) {
  const { openSheet } = useSheet();
  const { mutate: adjustQuantity } = useAdjustControlQuantity(control.spaceId);
  const confirmDeletion = useConfirmControlDeletion();
  const { id, kind, controlType, quantity, note } = control;
  const openEditSheet = (shouldFocusQuantity: boolean) => openSheet(<EditControlSheet control={control} shouldFocusQuantity={shouldFocusQuantity} />);

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-4 py-3">
      <Pressable role="button" onPress={() => openEditSheet(false)} className="grow basis-37 flex-row items-center gap-3 active:opacity-60">
        <IconTile icon={CONTROL_ICONS[controlType]} tone={CONTROL_TONES[kind]} />
        <View className="flex-1">
          <Text variant="heading">{getControlTypeLabel(controlType)}</Text>
          {note !== null && <Text variant="caption" numberOfLines={3}>{note}</Text>}
        </View>
      </Pressable>
      <Stepper
        label={`${getControlTypeLabel(controlType)}, ${getControlKindLabel(kind)}`}
        value={quantity}
        onStep={delta => quantity + delta < NUMBER_RANGES.quantity.min ? confirmDeletion(control) : adjustQuantity({ entity: 'control', id, delta })}
        onPressValue={() => openEditSheet(true)}
      />
    </View>
  );
}
